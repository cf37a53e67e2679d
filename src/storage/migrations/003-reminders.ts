export const CREATE_REMINDERS = `
  CREATE TABLE reminders (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    time TEXT,
    enabled INTEGER NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;
`;
