/** Increments the trailing number of `label` and keeps its zero padding. Returns "" without one. */
export function getNextLabel(label) {
  const match = /^(.*?)(\d+)$/.exec(label);
  if (!match) return "";
  const [, prefix, digits] = match;
  return prefix + String(BigInt(digits) + 1n).padStart(digits.length, "0");
}
