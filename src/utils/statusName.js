import { STATUSES } from "@/constants/machine";
import { foldText } from "./textFolding";

/** Returns the status whose English or displayed name equals `text`, or undefined. */
export function findStatusByName(text, translate) {
  const foldedText = foldText(text);
  return STATUSES.find(
    (status) => foldedText === status || foldedText === foldText(translate(`status.${status}`)),
  );
}
