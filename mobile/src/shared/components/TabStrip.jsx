import { View } from "react-native";
import { classes } from "@shared/utils/classes";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** Underlined tabs that share the width. `tabs` are { value, title }. */
export default function TabStrip({ tabs, value, onChange }) {
  return (
    <View role="tablist" className="flex-row border-b border-line">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Tappable
            key={tab.title}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={classes(
              "min-h-11 flex-1 items-center justify-center border-b-2",
              isSelected ? "border-text" : "border-transparent",
            )}
          >
            <Typography variant="secondary" weight="semibold" tone={isSelected ? "text" : "muted"}>
              {tab.title}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}
