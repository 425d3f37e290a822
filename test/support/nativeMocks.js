// Replacements for the modules that need a phone: native code, or a native layout pass.

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

jest.mock("expo-localization", () => ({ useLocales: jest.fn(), getCalendars: jest.fn() }));

// The measurements of FlashList's own jestSetup.js, whose list mock does not load in this version.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: createMeasure(900),
    measureFirstChildLayout: createMeasure(900),
    measureItemLayout: createMeasure(70),
  };
});

// The library's mock ignores `close`. Here it ends at once, as the animation would.
jest.mock("@gorhom/bottom-sheet", () => {
  const libraryMock = require("@gorhom/bottom-sheet/mock");
  class BottomSheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...libraryMock, __esModule: true, default: BottomSheet };
});
