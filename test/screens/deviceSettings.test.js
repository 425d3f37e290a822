import { fireEvent, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { advanceTime, openDetail, pressButton, resumeAppAfter } from "../support/actions";
import { setDeviceSettings } from "../support/deviceSettings";
import { getButton, getTimestampText } from "../support/queries";
import { renderApp } from "../support/renderApp";

const SEEDS = [{ label: "W1", status: "busy" }];

test.each([
  ["es-MX", "W1, Ocupada, ahora mismo"],
  ["de-CH", "W1, Belegt, gerade eben"],
  ["fr-CA", "W1, Occupée, à l’instant"],
  ["ja-JP", "W1, Busy, just now"],
])("a phone set to %s reads a row as %j", async (languageTag, expected) => {
  setDeviceSettings({ languageTag });

  await renderApp(SEEDS);

  expect(getButton(expected)).toBeVisible();
});

test.each(["occupee", "busy"])("in French, the query %j finds a Busy machine", async (text) => {
  setDeviceSettings({ languageTag: "fr-FR" });
  await renderApp([...SEEDS, { label: "W2" }]);
  fireEvent.press(screen.getByText("Recherche"));
  await advanceTime();

  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await advanceTime();

  expect(screen.getByText("1 machine")).toBeVisible();
  expect(screen.getByText("W1")).toBeVisible();
});

test("a changed clock setting applies on resume", async () => {
  await renderApp(SEEDS);
  await openDetail("W1");

  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  await resumeAppAfter(0);

  expect(getTimestampText("created")).toBe("Jan 10, 2027, 15:05");
});

test("a cycle can be started with text at 200%", async () => {
  setDeviceSettings({ fontScale: 2 });
  await renderApp(SEEDS);
  await openDetail("W1");

  await pressButton("30 min");

  expect(screen.getByText("30 min left")).toBeVisible();
});
