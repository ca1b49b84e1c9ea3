import { setStringAsync } from "expo-clipboard";
import { SERVER_ORIGIN } from "./serverOrigin";
import { showToast } from "./toast";

export async function copyLink(path) {
  const url = `${SERVER_ORIGIN}${path}`;
  showToast((await setStringAsync(url)) ? "Link copied" : url);
}
