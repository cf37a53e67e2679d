export const CREATE_HISTORY = `
  CREATE TABLE snapshots (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    takenAt INTEGER NOT NULL,
    reason TEXT NOT NULL,
    townHall INTEGER NOT NULL,
    importUpdatedAt INTEGER,
    cloudSynced INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;

  CREATE TABLE dailyProgress (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    percentHome REAL NOT NULL,
    percentBuilder REAL NOT NULL,
    PRIMARY KEY (villageId, date)
  ) STRICT;

  CREATE TABLE missions (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    target INTEGER NOT NULL,
    progress INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;
`;
