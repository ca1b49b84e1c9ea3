import { View } from "react-native";
import Button from "./Button";

export default function UploadProgress({ upload: { isUploading, progress, cancel } }) {
  if (!isUploading) return null;
  const percent = Math.round(progress * 100);
  return (
    <View className="flex-row items-center pl-4">
      <View
        role="progressbar"
        aria-label="Uploading"
        aria-valuenow={percent}
        className="h-1 flex-1 bg-raised"
      >
        <View className="h-1 bg-accent" style={{ width: `${Math.max(percent, 4)}%` }} />
      </View>
      <Button kind="link" title="Cancel upload" onPress={cancel} />
    </View>
  );
}
