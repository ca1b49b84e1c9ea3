import { View } from "react-native";

export default function UploadProgress({ progress }) {
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuenow={percent}
      className="h-1 bg-raised"
    >
      <View className="h-1 bg-accent" style={{ width: `${Math.max(percent, 4)}%` }} />
    </View>
  );
}
