import { suspensionMessage } from "@charcha/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Settings from "lucide-react-native/icons/settings";
import SquarePen from "lucide-react-native/icons/square-pen";
import User from "lucide-react-native/icons/user";
import { ScrollView, View } from "react-native";
import ErrorText from "@shared/components/ErrorText";
import MenuRow from "@shared/components/MenuRow";
import Notice from "@shared/components/Notice";
import ProfileHead from "@shared/components/ProfileHead";
import Screen from "@shared/components/Screen";
import TabHeader from "@shared/components/TabHeader";
import { openScreen } from "@shared/libs/navigation";
import { useViewer } from "@shared/store/sessionStore";
import { capitalize, dotted, formatDate } from "@shared/utils/format";

const LINKS = [
  { screen: "WriteArticle", title: "Write an article", icon: SquarePen, role: "editor" },
  {
    screen: "AddEntity",
    title: "Add a show, celebrity, channel or movie",
    icon: Clapperboard,
    role: "editor",
  },
  { screen: "Settings", title: "Settings", icon: Settings },
];

export default function MeScreen() {
  const viewer = useViewer();

  return (
    <Screen isTab hasWash>
      <TabHeader title="Me" />
      <ScrollView>
        {viewer?.username ? (
          <ProfileHead
            name={viewer.displayName}
            imageUrl={viewer.avatarUrl}
            details={dotted(capitalize(viewer.role), `joined ${formatDate(viewer.createdAt)}`)}
          />
        ) : (
          <Notice
            icon={User}
            title="Join the conversation"
            message="Follow your shows, reply in their forums and vote in polls."
            action={{
              title: viewer ? "Choose a username" : "Sign in",
              onPress: () => openScreen("SignIn"),
            }}
          />
        )}
        <ErrorText
          message={viewer?.suspension && suspensionMessage(viewer.suspension.reason)}
          className="px-4 pb-4"
        />
        <View className="mx-4 mb-4 rounded-card border border-line bg-surface">
          {LINKS.filter(({ role }) => !role || role === viewer?.role).map(
            ({ screen, title, icon }) => (
              <MenuRow
                key={screen}
                role="link"
                icon={icon}
                title={title}
                trailingIcon={ChevronRight}
                onPress={() => openScreen(screen)}
              />
            ),
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
