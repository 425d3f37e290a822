/** A script that makes every insert, update and delete of a machine fail inside SQLite. */
export const REJECT_WRITES_SQL = ["INSERT", "UPDATE", "DELETE"]
  .map(
    (operation) => `CREATE TRIGGER reject${operation} BEFORE ${operation} ON machines
      BEGIN SELECT RAISE(ABORT, 'Simulated ${operation} failure'); END;`,
  )
  .join("\n");
