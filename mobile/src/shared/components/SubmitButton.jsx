import { useIsOnline } from "@shared/store/connectionStore";
import Button from "./Button";

/** Sends a form from `useServerForm` or `useDraftForm`. It is disabled while offline. */
export default function SubmitButton({ form, ...props }) {
  const isOnline = useIsOnline();
  return (
    <Button
      disabled={!isOnline}
      isBusy={form.isSubmitting}
      onPress={() => form.submit()}
      {...props}
    />
  );
}
