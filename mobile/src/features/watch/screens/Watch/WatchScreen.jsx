import CirclePlay from "lucide-react-native/icons/circle-play";
import { Bell } from "@features/notifications";
import Notice from "@shared/components/Notice";
import Screen from "@shared/components/Screen";
import TabHeader from "@shared/components/TabHeader";
import { openTab } from "@shared/libs/navigation";

export default function WatchScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Watch" actions={<Bell />} />
      <Notice
        icon={CirclePlay}
        title="Nothing to watch yet"
        message="You'll find pictures and clips inside the news stories."
        action={{ title: "Read the news", onPress: () => openTab("News") }}
      />
    </Screen>
  );
}
