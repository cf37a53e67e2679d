export const CREATE_VILLAGES = `
  CREATE TABLE villages (
    id TEXT PRIMARY KEY,
    playerTag TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    townHall INTEGER NOT NULL,
    builderHall INTEGER NOT NULL,
    playstyle TEXT NOT NULL,
    active INTEGER NOT NULL,
    clanTag TEXT,
    clanName TEXT,
    profileUpdatedAt INTEGER,
    importUpdatedAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE structures (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    gameId INTEGER NOT NULL,
    level INTEGER NOT NULL,
    superchargeLevel INTEGER NOT NULL,
    gearedUp INTEGER NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (villageId, gameId, level, superchargeLevel, gearedUp)
  ) STRICT;

  CREATE TABLE timers (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    workerType TEXT NOT NULL,
    workerIndex INTEGER NOT NULL,
    isGoblin INTEGER NOT NULL,
    kind TEXT NOT NULL,
    gameId INTEGER NOT NULL,
    level INTEGER NOT NULL,
    superchargeLevel INTEGER NOT NULL,
    gearedUp INTEGER NOT NULL,
    measuredAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    helperShiftAt INTEGER,
    helperRepeatsAt INTEGER,
    PRIMARY KEY (villageId, workerType, workerIndex, isGoblin)
  ) STRICT;

  CREATE TABLE boosts (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    startsAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    PRIMARY KEY (villageId, key, startsAt)
  ) STRICT;

  CREATE TABLE cooldowns (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    gameId INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    PRIMARY KEY (villageId, gameId)
  ) STRICT;

  CREATE TABLE settings (
    villageId TEXT PRIMARY KEY REFERENCES villages (id) ON DELETE CASCADE,
    goldPass INTEGER NOT NULL,
    goldPassPct INTEGER NOT NULL,
    eventDiscountPct INTEGER NOT NULL,
    eventEndsAt INTEGER,
    eventCutsTime INTEGER NOT NULL,
    eventPermanentHomeOnly INTEGER NOT NULL,
    availability TEXT NOT NULL,
    scheduleStrategy TEXT NOT NULL
  ) STRICT;

  CREATE TABLE priorities (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    gameId INTEGER NOT NULL,
    category TEXT NOT NULL,
    weight INTEGER NOT NULL,
    PRIMARY KEY (villageId, gameId)
  ) STRICT;
`;
