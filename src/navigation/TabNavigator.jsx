import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StatusMenuProvider } from "@/components/modals/StatusMenuProvider";
import { MachinesScreen } from "@/screens/MachinesScreen";
import { PanelScreen } from "@/screens/PanelScreen";
import { QueueScreen } from "@/screens/QueueScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <StatusMenuProvider>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Panel" component={PanelScreen} />
        <Tab.Screen name="Machines" component={MachinesScreen} />
        <Tab.Screen name="Queue" component={QueueScreen} />
        <Tab.Screen name="Search" component={SearchScreen} />
      </Tab.Navigator>
    </StatusMenuProvider>
  );
}
