import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const MOBILE_FOLDER = fileURLToPath(new URL("../mobile/", import.meta.url));

/** Runs `expo export`. Exports share a cache, so two must not run at once. */
export function exportApp({ platform, outputDir, flags = [] }) {
  const expo = createRequire(MOBILE_FOLDER).resolve("expo/bin/cli");
  execFileSync(
    process.execPath,
    [expo, "export", "--platform", platform, "--output-dir", outputDir, ...flags],
    {
      cwd: MOBILE_FOLDER,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", process.stderr, process.stderr],
    },
  );
}
