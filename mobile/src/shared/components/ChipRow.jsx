import { ScrollView, View } from "react-native";
import Chip from "./Chip";

/** One choice among `options` ({ value, title }). It scrolls sideways, or `wraps` inside a form. */
export default function ChipRow({ label, options, value, onChange, wraps }) {
  const chips = options.map((option) => (
    <Chip
      key={option.title}
      role="radio"
      aria-checked={option.value === value}
      title={option.title}
      isFilled={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={wraps ? "flex-row flex-wrap gap-x-2" : "pb-1.5"}
    >
      {wraps ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
