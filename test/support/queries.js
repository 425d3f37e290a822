import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const ROW_DESCRIPTION = /, (Free|Busy|Waiting),/;

export const getButton = (name) => screen.getByRole("button", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

export const getOption = (name) => screen.getByRole("radio", { name });

export const getField = (name) => screen.getAllByLabelText(name).find(isTextInput);

export const getTab = (name) => screen.getByRole(TAB_ROLE, { name: new RegExp(`^${name}(,|$)`) });

export const getRow = (label) => getButton(new RegExp(`^${label},`));

export const getStatusChip = (label) => getButton(new RegExp(`, Change status of ${label}$`));

/** Returns the labels of the visible machine rows, in order. */
export function getRowLabels() {
  const rows = screen.queryAllByRole("button", { name: ROW_DESCRIPTION });
  return rows.map((row) => row.props["aria-label"].split(ROW_DESCRIPTION)[0]);
}

export const getHighlights = () =>
  screen.queryAllByTestId("highlight").map((element) => element.props.children);

/** Returns the date and time on the `name` line ("created" or "updated") of Detail. */
export const getTimestampText = (name) =>
  within(screen.getByTestId(name)).getByText(/\d/).props.children;

function isTextInput(element) {
  return element.type === "TextInput";
}
