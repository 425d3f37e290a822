import sortBy from "lodash/sortBy";
import { STATUSES } from "@/constants/machine";
import { getSortKey } from "@/utils/sortKey";
import { foldText } from "@/utils/textFolding";
import { MACHINE_FIELDS } from "./machineRecord";

const SELECT_MACHINES = `SELECT ${MACHINE_FIELDS.join(", ")} FROM machines`;
const NO_LIMIT = -1;

// Ties resolve by rowid, which is insertion order and the last column of every index.
const ORDER_CLAUSES = {
  label: "labelSortKey, rowid",
  newest: "updatedAt DESC, rowid DESC",
  oldest: "updatedAt, rowid",
};

// `instr` has no wildcard characters, unlike LIKE.
const TEXT_CONDITION =
  "(instr(foldedLabel, ?) OR instr(foldedSpot, ?) OR instr(foldedNote, ?) OR status = ?)";

const SELECT_SPOTS = `
  SELECT
    (SELECT spot FROM machines WHERE rowid = firstRowId) AS spot,
    free,
    busy,
    waiting,
    (
      SELECT json_group_array(json_array(timerStartedAt, timerEndsAt)) FROM machines
      WHERE foldedSpot = spots.foldedSpot AND status = 'busy' AND timerEndsAt IS NOT NULL
    ) AS timersJson
  FROM (
    SELECT
      foldedSpot,
      min(rowid) AS firstRowId,
      sum(status = 'free') AS free,
      sum(status = 'busy') AS busy,
      sum(status = 'waiting') AS waiting
    FROM machines
    WHERE foldedSpot > '' AND instr(foldedSpot, ?)
    GROUP BY foldedSpot
    ORDER BY max(updatedAt) DESC, firstRowId DESC
    LIMIT ?
  ) AS spots`;

function buildWhereClause({ status, label, spot, excludedId, text = "", textStatus = null }) {
  const foldedText = foldText(text);
  const conditions = [
    status !== undefined && ["status = ?", status],
    label !== undefined && ["foldedLabel = ?", foldText(label)],
    spot !== undefined && ["foldedSpot = ?", foldText(spot)],
    excludedId !== undefined && ["id <> ?", excludedId],
    foldedText !== "" && [TEXT_CONDITION, foldedText, foldedText, foldedText, textStatus],
  ].filter(Boolean);
  return {
    sql: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(" AND ")}` : "",
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

function parseSpotRow({ spot, timersJson, ...counts }) {
  const timers = JSON.parse(timersJson).map(([timerStartedAt, timerEndsAt]) => ({
    timerStartedAt,
    timerEndsAt,
  }));
  return { spot, counts, timers };
}

/**
 * Creates the read methods of the repository. The properties of a `filter` combine with AND:
 * - `status`; `label` and `spot`, compared whole after folding; `excludedId`;
 * - `text`, a folded substring of one text field. Machines in status `textStatus` also match it.
 */
export function createMachineReads(database) {
  return {
    /** Resolves to the machine with `id`, or to null. */
    get(id) {
      return database.getFirstAsync(`${SELECT_MACHINES} WHERE id = ?`, [id]);
    },

    list({ filter = {}, order = "label", limit = NO_LIMIT } = {}) {
      const where = buildWhereClause(filter);
      return database.getAllAsync(
        `${SELECT_MACHINES} ${where.sql} ORDER BY ${ORDER_CLAUSES[order]} LIMIT ?`,
        [...where.parameters, limit],
      );
    },

    async count(filter = {}) {
      const where = buildWhereClause(filter);
      const row = await database.getFirstAsync(
        `SELECT count(*) AS rowCount FROM machines ${where.sql}`,
        where.parameters,
      );
      return row.rowCount;
    },

    async countByStatus() {
      const rows = await database.getAllAsync(
        "SELECT status, count(*) AS rowCount FROM machines GROUP BY status",
      );
      const counts = Object.fromEntries(STATUSES.map((status) => [status, 0]));
      for (const { status, rowCount } of rows) counts[status] = rowCount;
      return counts;
    },

    /**
     * Resolves to `{ spot, counts, timers }` for the `limit` most recently updated spots that
     * contain `text`, in name order. A spot is spelled as on its first machine.
     */
    async listSpots({ text = "", limit = NO_LIMIT } = {}) {
      const rows = await database.getAllAsync(SELECT_SPOTS, [foldText(text), limit]);
      return sortBy(rows.map(parseSpotRow), ({ spot }) => getSortKey(spot));
    },
  };
}
