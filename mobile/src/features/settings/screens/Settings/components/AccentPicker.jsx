import { ACCENTS } from "@charcha/contract";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { paletteOf, useTheme } from "@shared/theme/palette";
import { capitalize } from "@shared/utils/format";

export default function AccentPicker({ value, onChange }) {
  const { scheme } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="Accent colour"
      className="flex-row flex-wrap rounded-card border border-line bg-surface py-2"
    >
      {ACCENTS.map((accent) => {
        const isChosen = accent === value;
        return (
          <Tappable
            key={accent}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(accent)}
            className="w-1/3 items-center gap-1 py-2.5"
          >
            <View
              className="h-11 w-11 items-center justify-center rounded-full"
              style={{ backgroundColor: paletteOf(scheme, accent).accent }}
            >
              {isChosen && <Icon as={Check} tone="background" />}
            </View>
            <Typography
              variant="label"
              weight={isChosen ? "semibold" : "regular"}
              tone={isChosen ? "text" : "muted"}
            >
              {capitalize(accent)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}
