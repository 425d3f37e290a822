import { render } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { AppRegistry } from "react-native";
import { advanceTime, openCreateForm, pressButton } from "./support/actions";
import { createDatabaseFile } from "./support/databaseFile";
import { getRowLabels } from "./support/queries";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-snackbar", () => ({ Snackbar: { show: jest.fn() } }));

test("the production entry creates a machine in washline.db", async () => {
  const file = createDatabaseFile();
  openDatabaseAsync.mockResolvedValue(file.connect());
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime();

  await openCreateForm({ Label: "Washer 1" });
  await pressButton("Save");

  expect(openDatabaseAsync.mock.calls).toEqual([["washline.db", { useNewConnection: true }]]);
  expect(file.select("SELECT label FROM machines")).toEqual([{ label: "Washer 1" }]);
  expect(getRowLabels()).toEqual(["Washer 1"]);
});
