import { View } from "react-native";

const Bar = ({ className }) => <View className={`h-3.5 rounded-tag bg-raised ${className}`} />;

const SHAPES = {
  rows: (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="h-12 w-12 rounded-picture bg-raised" />
      <View className="flex-1 gap-2.5">
        <Bar className="w-4/5" />
        <Bar className="w-2/5" />
      </View>
    </View>
  ),
  cards: (
    <View className="mx-4 mb-2.5 gap-3 rounded-card border border-line bg-surface p-3">
      <View className="h-9 w-9 rounded-full bg-raised" />
      <Bar className="w-4/5" />
      <Bar className="w-full" />
      <Bar className="w-1/3" />
    </View>
  ),
  text: (
    <View className="gap-2.5 px-4 py-3">
      <Bar className="w-full" />
      <Bar className="w-11/12" />
      <Bar className="w-3/5" />
    </View>
  ),
};

export default function Skeleton({ shape }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {[1, 0.8, 0.55, 0.3].map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          {SHAPES[shape]}
        </View>
      ))}
    </View>
  );
}
