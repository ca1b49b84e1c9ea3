import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BottomBar from "./components/BottomBar";
import { TABS } from "./screens";

const Tab = createBottomTabNavigator();

const renderBar = (props) => <BottomBar {...props} />;

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
