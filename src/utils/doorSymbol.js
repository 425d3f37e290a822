import { foldText } from "./textFolding";

// Folded stems in all supported languages: a label keeps its language when the phone's changes.
const DRYER_PATTERN = /dryer|drier|tumble|secador|secarropa|trockner|seche|sechoir/;

/** Returns the name of the drawing in the door of the machine's icon. */
export function getDoorSymbol({ label, status }) {
  if (status === "free") return "check";
  if (status === "waiting") return "hourglass";
  return DRYER_PATTERN.test(foldText(label)) ? "heat" : "water";
}
