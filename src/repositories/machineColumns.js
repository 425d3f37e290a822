import { getSortKey } from "@/utils/sortKey";
import { foldText } from "@/utils/textFolding";

/**
 * Returns the column values for `fields`: the fields themselves and the search and sort keys of
 * the text fields among them. JavaScript computes the keys because `lower()` folds ASCII only.
 */
export function getColumnValues(fields) {
  const { label, spot, note } = fields;
  return {
    ...fields,
    ...(label !== undefined && { foldedLabel: foldText(label), labelSortKey: getSortKey(label) }),
    ...(spot !== undefined && { foldedSpot: foldText(spot) }),
    ...(note !== undefined && { foldedNote: foldText(note) }),
  };
}
