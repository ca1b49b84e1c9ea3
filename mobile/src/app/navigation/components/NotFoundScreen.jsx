import SearchX from "lucide-react-native/icons/search-x";
import Header from "@shared/components/Header";
import Notice from "@shared/components/Notice";
import Screen from "@shared/components/Screen";
import { openTab } from "@shared/libs/navigation";

export default function NotFoundScreen() {
  return (
    <Screen>
      <Header />
      <Notice
        icon={SearchX}
        title="We couldn't find that page."
        message="The link may be wrong, or made for a newer version of the app."
        action={{ title: "Go to Home", onPress: () => openTab("Home") }}
      />
    </Screen>
  );
}
