import { MESSAGES, schemas } from "@charcha/contract";
import FormScreen from "@shared/components/FormScreen";
import TextField from "@shared/components/TextField";
import Typography from "@shared/components/Typography";
import { useServerForm } from "@shared/hooks/useServerForm";
import { deleteAccount } from "../../services/accountFlow";

export default function DeleteAccountScreen() {
  const form = useServerForm({
    schema: schemas.deleteAccountInput,
    defaultValues: { password: "" },
    send: deleteAccount,
  });

  return (
    <FormScreen title="Delete account" sendTitle="Delete my account" form={form}>
      <Typography>
        {`This can't be undone. Your e-mail address, name, avatar, follows and notifications are erased. Your posts stay, signed “${MESSAGES.deletedMember}”.`}
      </Typography>
      <TextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
