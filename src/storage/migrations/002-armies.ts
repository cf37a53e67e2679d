export const CREATE_ARMIES = `
  CREATE TABLE armies (
    villageId TEXT NOT NULL REFERENCES villages (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    units TEXT NOT NULL,
    heroes TEXT NOT NULL,
    castleUnits TEXT NOT NULL,
    unparsedParts TEXT NOT NULL,
    sourceLink TEXT NOT NULL,
    PRIMARY KEY (villageId, id)
  ) STRICT;
`;
