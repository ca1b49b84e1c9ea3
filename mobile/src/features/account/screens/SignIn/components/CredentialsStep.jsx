import { LIMITS, schemas } from "@charcha/contract";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import Button from "@shared/components/Button";
import ErrorText from "@shared/components/ErrorText";
import IconButton from "@shared/components/IconButton";
import OfflineWriteNote from "@shared/components/OfflineWriteNote";
import SubmitButton from "@shared/components/SubmitButton";
import TextField from "@shared/components/TextField";
import Typography from "@shared/components/Typography";
import { useServerForm } from "@shared/hooks/useServerForm";
import { signIn, signUp } from "../../../services/accountFlow";

const SIGN_IN = {
  schema: schemas.signInInput,
  send: signIn,
  title: "Sign in",
  otherTitle: "New here? Create account",
  passwordProps: { autoComplete: "current-password" },
};

const SIGN_UP = {
  schema: schemas.signUpInput,
  send: signUp,
  title: "Create account",
  otherTitle: "Have an account? Sign in",
  passwordProps: {
    autoComplete: "new-password",
    placeholder: `At least ${LIMITS.password.min} characters`,
  },
};

export default function CredentialsStep({ reason = "Sign in to join the conversation" }) {
  const [mode, setMode] = useState(SIGN_IN);
  const [showsPassword, setShowsPassword] = useState(false);
  const form = useServerForm({
    schema: mode.schema,
    send: mode.send,
    defaultValues: { email: "", password: "" },
  });
  const typedExactly = { control: form.control, autoCapitalize: "none", autoCorrect: false };

  function switchMode() {
    form.clearErrors();
    setMode(mode === SIGN_IN ? SIGN_UP : SIGN_IN);
  }

  return (
    <>
      <Typography tone="muted" className="pb-8 text-center">
        {mode === SIGN_IN ? reason : "Create your account. It takes a minute."}
      </Typography>
      <TextField
        {...typedExactly}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        {...typedExactly}
        {...mode.passwordProps}
        name="password"
        label="Password"
        secureTextEntry={!showsPassword}
        enterKeyHint="go"
        onSubmitEditing={() => form.submit()}
        after={
          <IconButton
            icon={showsPassword ? EyeOff : Eye}
            label={showsPassword ? "Hide password" : "Show password"}
            tone="muted"
            size={20}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <ErrorText message={form.failure} />
      <OfflineWriteNote />
      <SubmitButton form={form} title={mode.title} className="py-3.5" />
      <Button kind="link" title={mode.otherTitle} onPress={switchMode} />
    </>
  );
}
