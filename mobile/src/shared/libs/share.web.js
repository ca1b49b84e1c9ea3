import { copyLink } from "./copyLink";
import { SERVER_ORIGIN } from "./serverOrigin";

export async function shareCard({ title, targetPath }) {
  if (!navigator.share) return copyLink(targetPath);
  // The promise is rejected when the person closes the sheet.
  await navigator.share({ title, url: `${SERVER_ORIGIN}${targetPath}` }).catch(() => {});
}
