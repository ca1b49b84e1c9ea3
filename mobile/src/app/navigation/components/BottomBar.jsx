import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";

export default function BottomBar({ state, descriptors, navigation, insets }) {
  function open({ key, name }) {
    // Lists hear this event, and return to their top when their own tab is tapped.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, place) => {
        const isActive = place === state.index;
        const tone = isActive ? "accent" : "muted";
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => open(route)}
            className="min-h-[60px] flex-1 items-center justify-center gap-0.5"
          >
            <Icon as={descriptors[route.key].options.icon} tone={tone} />
            <Typography
              variant="badge"
              weight={isActive ? "medium" : "regular"}
              tone={tone}
              maxFontSizeMultiplier={1.4}
            >
              {route.name}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}
