import { setStringAsync } from "expo-clipboard";
import { SERVER_ORIGIN } from "./serverOrigin";
import { showToast } from "./toast";

export async function shareCard({ title, targetPath }) {
  const url = `${SERVER_ORIGIN}${targetPath}`;
  // The promise is rejected when the person closes the sheet.
  if (navigator.share) return navigator.share({ title, url }).catch(() => {});
  showToast((await setStringAsync(url)) ? "Link copied" : url);
}
