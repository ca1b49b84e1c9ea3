import { useIsUploading } from "@shared/hooks/useUpload";
import { useIsOnline } from "@shared/store/connectionStore";
import Button from "./Button";

/** Sends a form from `useServerForm` or `useDraftForm`. It is disabled while offline or uploading. */
export default function SubmitButton({ form, ...props }) {
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  return (
    <Button
      disabled={!isOnline || isUploading}
      isBusy={form.isSubmitting}
      onPress={() => form.submit()}
      {...props}
    />
  );
}
