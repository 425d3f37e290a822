// Must load first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "@/App";
import { moveAccessibilityFocus } from "@/services/accessibilityFocus";
import { openRepository } from "@/services/database";
import { triggerHaptic } from "@/services/haptics";
import {
  mapEscapeToBackButton,
  moveBrowserFocus,
  preserveCoveredScreenLayout,
} from "./browserStandIns";
import { DevToast, showDevToast } from "./DevToast";
import { createScenarioOpener } from "./scenarios";

const isBrowser = Platform.OS === "web";
const urlParameters = new URLSearchParams(isBrowser ? window.location.search : "");
const scenarioName = urlParameters.get("scenario") ?? process.env.EXPO_PUBLIC_SCENARIO;

if (isBrowser) {
  mapEscapeToBackButton();
  preserveCoveredScreenLayout();
}

const services = {
  openRepository: scenarioName ? createScenarioOpener(scenarioName, urlParameters) : openRepository,
  showToast: showDevToast,
  triggerHaptic,
  moveAccessibilityFocus: isBrowser ? moveBrowserFocus : moveAccessibilityFocus,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <DevToast />
  </>
));
