import Lock from "lucide-react-native/icons/lock";
import Header from "@shared/components/Header";
import Notice from "@shared/components/Notice";
import Screen from "@shared/components/Screen";
import { openScreen } from "@shared/libs/navigation";
import { useViewer } from "@shared/store/sessionStore";

/** A link can bring anyone to the desk. */
export default function EditorsOnly({ children }) {
  const viewer = useViewer();
  if (viewer?.role === "editor") return children;

  return (
    <Screen>
      <Header />
      <Notice
        icon={Lock}
        title="This page is for editors"
        action={!viewer && { title: "Sign in", onPress: () => openScreen("SignIn") }}
      />
    </Screen>
  );
}
