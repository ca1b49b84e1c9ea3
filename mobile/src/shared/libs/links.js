import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { openPath } from "./navigation";
import { SERVER_ORIGIN } from "./serverOrigin";
import { showToast } from "./toast";

/** Opens a link from rich text: our own pages in the app, and others in the in-app browser. */
export async function openLink(url) {
  if (url.startsWith("/")) return openPath(url);
  if (url.startsWith(`${SERVER_ORIGIN}/`)) return openPath(url.slice(SERVER_ORIGIN.length));
  const open = /^https?:/i.test(url) ? openBrowserAsync : openURL;
  await open(url).catch(() => showToast("No app on this device can open that link."));
}
