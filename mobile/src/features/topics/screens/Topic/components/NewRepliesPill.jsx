import ArrowDown from "lucide-react-native/icons/arrow-down";
import { View } from "react-native";
import Chip from "@shared/components/Chip";
import { countOf } from "@shared/utils/format";

export default function NewRepliesPill({ count, onPress }) {
  return (
    <View aria-live="polite" className="absolute bottom-2 self-center">
      <Chip
        isFilled
        icon={ArrowDown}
        title={countOf(count, "new reply", "new replies")}
        onPress={onPress}
      />
    </View>
  );
}
