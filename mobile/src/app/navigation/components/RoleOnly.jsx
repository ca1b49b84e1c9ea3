import Lock from "lucide-react-native/icons/lock";
import { openScreen } from "@shared/libs/navigation";
import { useViewer } from "@shared/store/sessionStore";
import Header from "@shared/components/Header";
import Notice from "@shared/components/Notice";
import Screen from "@shared/components/Screen";

const SIGN_IN = { title: "Sign in", onPress: () => openScreen("SignIn") };

/** A link can bring anyone to a screen that is for one `role`, or for any "member". */
export default function RoleOnly({ role, children }) {
  const viewer = useViewer();
  if (viewer && (role === "member" || role === viewer.role)) return children;

  return (
    <Screen>
      <Header />
      <Notice icon={Lock} title={`This page is for ${role}s`} action={!viewer && SIGN_IN} />
    </Screen>
  );
}
