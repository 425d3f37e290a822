// Must load first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { moveAccessibilityFocus } from "@/services/accessibilityFocus";
import { openRepository } from "@/services/database";
import { triggerHaptic } from "@/services/haptics";
import { showToast } from "@/services/toast";

const services = { openRepository, showToast, triggerHaptic, moveAccessibilityFocus };

registerRootComponent(() => <App services={services} />);
