import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

function findChromium() {
  const found = process.env.PATH.split(delimiter)
    .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => join(folder, name)))
    .find((file) => existsSync(file));
  if (!found) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: ["--disable-background-networking", "--disable-component-update"],
};

export const PHONE = { width: 390, height: 844 };

/** Leaves on the device what signing in would. Later loads keep whatever the app has stored since. */
export function signIn(context, { token, ...user }) {
  return context.addInitScript(
    (entries) => {
      if (location.protocol !== "http:" || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
    },
    {
      "charcha.token": token,
      "charcha.session": JSON.stringify({ state: { user }, version: 1 }),
    },
  );
}
