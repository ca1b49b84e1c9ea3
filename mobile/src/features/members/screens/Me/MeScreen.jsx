import { paths, suspensionMessage } from "@charcha/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import SquarePen from "lucide-react-native/icons/square-pen";
import User from "lucide-react-native/icons/user";
import { ScrollView, View } from "react-native";
import { Bell } from "@features/notifications";
import Button from "@shared/components/Button";
import ErrorText from "@shared/components/ErrorText";
import MenuRow from "@shared/components/MenuRow";
import Notice from "@shared/components/Notice";
import ProfileHead from "@shared/components/ProfileHead";
import Screen from "@shared/components/Screen";
import TabHeader from "@shared/components/TabHeader";
import { openPath, openScreen } from "@shared/libs/navigation";
import { gateWrite } from "@shared/libs/writeGate";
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
  { screen: "Queue", title: "Moderation", icon: Shield, role: "moderator" },
  { screen: "Settings", title: "Settings", icon: Settings },
];

export default function MeScreen() {
  const viewer = useViewer();

  return (
    <Screen isTab hasWash>
      <TabHeader title="Me" actions={<Bell />} />
      <ScrollView>
        {viewer?.username ? (
          <ProfileHead
            name={viewer.displayName}
            imageUrl={viewer.avatarUrl}
            details={dotted(
              `@${viewer.username}`,
              capitalize(viewer.role),
              `joined ${formatDate(viewer.createdAt)}`,
            )}
          >
            <Button
              kind="secondary"
              title="Edit profile"
              onPress={() => gateWrite("edit your profile", () => openScreen("EditProfile"))}
              className="flex-1"
            />
          </ProfileHead>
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
          {viewer?.username && (
            <MenuRow
              role="link"
              icon={MessagesSquare}
              title="My topics and replies"
              trailingIcon={ChevronRight}
              onPress={() => openPath(paths.member(viewer.id))}
            />
          )}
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
