export const CREATE_HISTORY = `
  CREATE TABLE snapshots (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    takenAt INTEGER NOT NULL,
    reason TEXT NOT NULL,
    townHall INTEGER NOT NULL,
    importUpdatedAt INTEGER,
    nextExportAt INTEGER,
    cloudSynced INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;

  CREATE INDEX unsyncedSnapshots ON snapshots (id) WHERE cloudSynced = 0;

  CREATE TABLE dailyProgress (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    percentHome REAL NOT NULL,
    percentBuilder REAL NOT NULL,
    townHall INTEGER NOT NULL,
    builderHall INTEGER NOT NULL,
    importUpdatedAt INTEGER,
    PRIMARY KEY (villageId, date)
  ) STRICT;

  CREATE TABLE upgradeLog (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    stepKey TEXT NOT NULL,
    copyIndex INTEGER NOT NULL,
    gameId INTEGER NOT NULL,
    kind TEXT NOT NULL,
    level INTEGER NOT NULL,
    status TEXT NOT NULL,
    startedAt INTEGER,
    finishesAt INTEGER,
    cost INTEGER,
    currency TEXT,
    PRIMARY KEY (villageId, stepKey, copyIndex)
  ) STRICT;
  CREATE INDEX upgradeLogByStart ON upgradeLog (villageId, startedAt);
  CREATE INDEX upgradeLogByFinish ON upgradeLog (villageId, finishesAt);

  CREATE TABLE helperShifts (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    helperId INTEGER NOT NULL,
    workDayEndsAt INTEGER NOT NULL,
    startsAt INTEGER NOT NULL,
    importUpdatedAt INTEGER,
    PRIMARY KEY (villageId, workDayEndsAt, helperId)
  ) STRICT;

  CREATE TABLE missions (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    currency TEXT,
    target INTEGER NOT NULL,
    correction INTEGER NOT NULL,
    startsAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;
`;
