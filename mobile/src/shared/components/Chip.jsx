import { View } from "react-native";
import { classes } from "@shared/utils/classes";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** A pill that is drawn 36 high inside a 44-high target. Filled means an inverse fill. */
export default function Chip({ title, isFilled, icon, ...props }) {
  const tone = isFilled ? "background" : "text";
  return (
    <Tappable className="min-h-11 max-w-full justify-center" {...props}>
      <View
        className={classes(
          "min-h-9 flex-row items-center gap-1.5 rounded-chip border px-4",
          isFilled ? "border-text bg-text" : "border-line",
        )}
      >
        <Typography
          variant="secondary"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {title}
        </Typography>
        {icon && <Icon as={icon} tone={tone} size={16} />}
      </View>
    </Tappable>
  );
}
