const BASEMENT = { spot: "Basement B", lifetimeMinutes: 8122 };
const THIRD_FLOOR = { spot: "3rd floor", lifetimeMinutes: 8060 };

export const SAMPLE_BUILDING = [
  { ...BASEMENT, label: "Washer 1", ageMinutes: 52 },
  {
    ...BASEMENT,
    label: "Washer 2",
    status: "busy",
    note: "Coin slot jams, push it twice",
    ageMinutes: 7,
    timerMinutes: 45,
  },
  { ...BASEMENT, label: "Washer 3", ageMinutes: 190 },
  { ...BASEMENT, label: "Washer 4", ageMinutes: 2900 },
  { ...BASEMENT, label: "Dryer 1", note: "Runs hot and only takes old coins", ageMinutes: 12 },
  {
    ...BASEMENT,
    label: "Dryer 2",
    status: "waiting",
    note: "next: room 4, then the family on the second floor",
    ageMinutes: 49,
  },
  { ...THIRD_FLOOR, label: "Dryer 3", status: "busy", ageMinutes: 33, timerMinutes: 45 },
  { ...THIRD_FLOOR, label: "Dryer 4", status: "busy", ageMinutes: 70, timerMinutes: 60 },
  {
    ...THIRD_FLOOR,
    label: "Washer 5",
    status: "waiting",
    note: "Finished load still inside. Blue basket on top belongs to flat 12, who asked for a knock first.",
    ageMinutes: 18,
  },
  { ...THIRD_FLOOR, label: "Washer 10", status: "busy", ageMinutes: 320 },
];
