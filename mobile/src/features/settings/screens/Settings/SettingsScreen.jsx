import { THEMES } from "@charcha/contract";
import LogOut from "lucide-react-native/icons/log-out";
import { signOut } from "@features/account";
import Button from "@shared/components/Button";
import ChipRow from "@shared/components/ChipRow";
import Field from "@shared/components/Field";
import FormScroll from "@shared/components/FormScroll";
import Header from "@shared/components/Header";
import Screen from "@shared/components/Screen";
import Typography from "@shared/components/Typography";
import { useAppearanceStore } from "@shared/store/appearanceStore";
import { ask } from "@shared/store/overlayStore";
import { useViewer } from "@shared/store/sessionStore";
import { capitalize } from "@shared/utils/format";
import AccentPicker from "./components/AccentPicker";

const THEME_OPTIONS = THEMES.map((value) => ({ value, title: capitalize(value) }));

const SIGN_OUT_QUESTION = {
  title: "Sign out?",
  message: "Your drafts, and what is kept for reading offline, will be removed from this device.",
  confirmLabel: "Yes, sign out",
};

export default function SettingsScreen({ navigation }) {
  const viewer = useViewer();
  const { theme, accent } = useAppearanceStore();
  const choose = (change) => useAppearanceStore.setState({ ...change, isUnsent: Boolean(viewer) });

  async function confirmSignOut() {
    if (!(await ask(SIGN_OUT_QUESTION))) return;
    navigation.popToTop();
    await signOut();
  }

  return (
    <Screen>
      <Header title="Settings" />
      <FormScroll>
        <Field label="Theme">
          <ChipRow
            wraps
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => choose({ theme: value })}
          />
        </Field>
        <Field label="Accent colour">
          <AccentPicker value={accent} onChange={(value) => choose({ accent: value })} />
        </Field>
        {viewer && (
          <Field label="Account">
            <Typography className="pb-2">{viewer.email}</Typography>
            <Button kind="secondary" icon={LogOut} title="Sign out" onPress={confirmSignOut} />
          </Field>
        )}
      </FormScroll>
    </Screen>
  );
}
