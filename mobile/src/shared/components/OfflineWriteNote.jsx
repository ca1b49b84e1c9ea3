import { MESSAGES } from "@charcha/contract";
import { useIsOnline } from "@shared/store/connectionStore";
import Typography from "./Typography";

/** Says, while offline, why the button beside it is disabled. */
export default function OfflineWriteNote({ className }) {
  if (useIsOnline()) return null;
  return (
    <Typography variant="label" tone="muted" className={className}>
      {MESSAGES.offlineWrite}
    </Typography>
  );
}
