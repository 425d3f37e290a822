import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "@/components/modals/OverlayHost";
import { MachineDetailScreen } from "@/screens/MachineDetailScreen";
import { MachineFormScreen } from "@/screens/MachineFormScreen";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

// An iOS modal is a separate native view tree, with its own safe area and overlays.
function renderModalLayout({ children }) {
  return (
    <SafeAreaProvider>
      <OverlayHost>{children}</OverlayHost>
    </SafeAreaProvider>
  );
}

export function RootNavigator({ theme }) {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <OverlayHost>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
          <Stack.Screen
            name="MachineForm"
            component={MachineFormScreen}
            layout={renderModalLayout}
            options={{ presentation: "modal" }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayHost>
  );
}
