/**
 * The script at index N upgrades schema version N to N + 1. Released scripts are immutable, so
 * they hold literal limits instead of importing constants.
 */
export const MIGRATIONS = [
  `CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value INTEGER NOT NULL);
   CREATE TABLE machines (
     id TEXT PRIMARY KEY NOT NULL,
     label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40 AND label = trim(label)),
     status TEXT NOT NULL CHECK (status IN ('free', 'busy', 'waiting')),
     spot TEXT NOT NULL CHECK (length(spot) <= 40),
     note TEXT NOT NULL CHECK (length(note) <= 280),
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     labelSortKey TEXT NOT NULL,
     foldedLabel TEXT NOT NULL,
     foldedSpot TEXT NOT NULL,
     foldedNote TEXT NOT NULL
   );
   CREATE INDEX machinesByStatus ON machines (status, updatedAt);
   CREATE INDEX machinesByUpdatedAt ON machines (updatedAt);
   CREATE INDEX machinesByLowerLabel ON machines (lower(label));
   CREATE INDEX machinesByLabelSortKey ON machines (labelSortKey);`,

  `ALTER TABLE machines ADD COLUMN timerStartedAt INTEGER;
   ALTER TABLE machines ADD COLUMN timerEndsAt INTEGER CHECK (
     (timerStartedAt IS NULL) = (timerEndsAt IS NULL)
     AND (
       timerEndsAt IS NULL
       OR (status = 'busy' AND timerEndsAt - timerStartedAt BETWEEN 0 AND 14400000)
     )
   );
   CREATE INDEX machinesBySpot ON machines (foldedSpot, status, updatedAt);`,
];
