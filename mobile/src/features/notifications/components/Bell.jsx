import BellIcon from "lucide-react-native/icons/bell";
import { View } from "react-native";
import Icon from "@shared/components/Icon";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { openScreen } from "@shared/libs/navigation";
import { useViewer } from "@shared/store/sessionStore";
import { formatUnread } from "@shared/utils/format";
import { useUnreadQuery } from "../services/useUnreadQuery";

function MemberBell() {
  const query = useUnreadQuery();
  const count = query.data?.count ?? 0;

  return (
    <Tappable
      label={count > 0 ? `Notifications, ${formatUnread(count)} unread` : "Notifications"}
      onPress={() => openScreen("Notifications")}
      className="mr-1 h-11 w-11 items-center justify-center"
    >
      <Icon as={BellIcon} size={23} />
      {count > 0 && (
        <View className="absolute right-0.5 top-0.5 min-w-[18px] items-center rounded-full bg-accent px-1">
          <Typography
            variant="badge"
            weight="semibold"
            tone="background"
            maxFontSizeMultiplier={1.2}
          >
            {formatUnread(count)}
          </Typography>
        </View>
      )}
    </Tappable>
  );
}

export default function Bell() {
  return useViewer() ? <MemberBell /> : null;
}
