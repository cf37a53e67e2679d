export const CREATE_PROFILES = `
  CREATE TABLE achievements (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    base TEXT NOT NULL,
    stars INTEGER NOT NULL,
    value INTEGER NOT NULL,
    target INTEGER NOT NULL,
    completedAt INTEGER,
    PRIMARY KEY (villageId, key)
  ) STRICT;

  CREATE TABLE achievementLog (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    name TEXT NOT NULL,
    starNumber INTEGER NOT NULL,
    seenAt INTEGER NOT NULL,
    PRIMARY KEY (villageId, key, starNumber)
  ) STRICT;

  CREATE TABLE clans (
    tag TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    followed INTEGER NOT NULL,
    cachedJson TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL
  ) STRICT;
`;
