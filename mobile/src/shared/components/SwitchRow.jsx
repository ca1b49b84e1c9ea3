import { View } from "react-native";
import { classes } from "@shared/utils/classes";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** A setting that is on or off. The whole row is the target. */
export default function SwitchRow({ title, isOn, onChange, ...props }) {
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3"
      {...props}
    >
      <Typography className="flex-1">{title}</Typography>
      <View
        className={classes(
          "h-7 w-12 justify-center rounded-full border px-[3px]",
          isOn ? "items-end border-text bg-text" : "items-start border-muted",
        )}
      >
        <View className={classes("h-5 w-5 rounded-full", isOn ? "bg-background" : "bg-muted")} />
      </View>
    </Tappable>
  );
}
