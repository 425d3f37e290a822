import { format } from "node:util";
import { START_TIME } from "./clock";
import { deleteDatabaseFiles } from "./databaseFile";
import { setDeviceSettings } from "./deviceSettings";

afterAll(deleteDatabaseFiles);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  setDeviceSettings({});
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
});

// Any console warning or error fails the test that caused it.
afterEach(() => {
  const calls = [...console.error.mock.calls, ...console.warn.mock.calls];
  expect(calls.map((callArguments) => format(...callArguments))).toEqual([]);
});
