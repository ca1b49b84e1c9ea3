import { APP_NAME } from "@charcha/contract";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { resumeSignUp } from "@features/account";
import { navigator } from "@shared/libs/navigation";
import { useTheme } from "@shared/theme/palette";
import CrashGuard from "./components/CrashGuard";
import { linking } from "./linking";
import { SCREENS } from "./screens";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => APP_NAME };
const TASK_OPTIONS = { animation: "slide_from_bottom" };

const guardScreen = ({ children }) => <CrashGuard>{children}</CrashGuard>;

export default function RootStack() {
  const { scheme, colors } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={resumeSignUp}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS.map(({ name, component, isTask }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isTask ? TASK_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
