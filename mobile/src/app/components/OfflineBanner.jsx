import { MESSAGES } from "@charcha/contract";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "@shared/components/Icon";
import Typography from "@shared/components/Typography";

export default function OfflineBanner() {
  return (
    <View
      role="status"
      aria-live="polite"
      className="bg-raised"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="min-h-9 flex-row items-center gap-2 px-4 py-1.5">
        <Icon as={WifiOff} size={16} />
        <Typography variant="label" className="flex-1">
          {MESSAGES.offlineBanner}
        </Typography>
      </View>
    </View>
  );
}
