import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { FIELD_LIMITS, STATUSES } from "@/constants/machine";

const KINDS = ["Washer", "Dryer", "Sèche-linge", "Wäschetrockner", "Lavadora", "Pračka"];
const ROOMS = ["Basement", "Floor", "Étage", "Waschküche", "Sótano", "Café annex"];
const SENTENCES = [
  "Coin slot jams, push it twice.",
  "Next: room 4, then the second floor.",
  "La porte ferme mal, réparation demandée.",
  "Münzeinwurf klemmt, bitte dem Hausmeister melden.",
  "Finished load still inside, blue basket on top.",
  "El cajón del jabón está atascado.",
];
const MACHINES_PER_SPOT = 12;
const MAX_AGE_MINUTES = 7 * 24 * 60;

/** Returns `count` seeds with accents and notes of every length, the same for each `randomSeed`. */
export function generateMachines(count, randomSeed = 1) {
  const generator = xoroshiro128plus(randomSeed);
  const getInteger = (max) => uniformInt(generator, 0, max);
  const pickItem = (items) => items[getInteger(items.length - 1)];
  const spotCount = Math.max(4, Math.ceil(count / MACHINES_PER_SPOT));

  return Array.from({ length: count }, (_, index) => {
    const status = STATUSES[index % STATUSES.length];
    const spotIndex = getInteger(spotCount - 1);
    const sentences = Array.from({ length: getInteger(8) }, () => pickItem(SENTENCES));
    const hasTimer = status === "busy" && getInteger(1) === 1;
    return {
      label: `${pickItem(KINDS)} ${index + 1}`,
      status,
      spot: `${ROOMS[spotIndex % ROOMS.length]} ${spotIndex + 1}`,
      note: sentences.join(" ").slice(0, FIELD_LIMITS.note),
      ageMinutes: 1 + getInteger(hasTimer ? 90 : MAX_AGE_MINUTES),
      timerMinutes: hasTimer ? 60 : undefined,
    };
  });
}
