import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { exportApp, MOBILE_FOLDER } from "./expo.js";

const OUTPUT = join(MOBILE_FOLDER, "dist");
const STAMP = join(OUTPUT, ".sources");
const SOURCE_FOLDERS = ["src", "assets", "public", "../contract/src"];

async function filesIn(folder, options) {
  const entries = await readdir(folder, { ...options, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

async function fingerprintSources() {
  const nested = SOURCE_FOLDERS.map((folder) =>
    filesIn(join(MOBILE_FOLDER, folder), { recursive: true }),
  );
  const files = (await Promise.all([filesIn(MOBILE_FOLDER), ...nested])).flat().sort();
  const hash = createHash("sha256");
  for (const file of [join(MOBILE_FOLDER, "../package-lock.json"), ...files]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest("hex");
}

/** Keeps this build's shell on the device, so that the app restarts offline. */
async function addServiceWorker() {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,css,ttf,ico}"],
    globIgnores: [],
    swDest: join(OUTPUT, "service-worker.js"),
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

async function compressFiles() {
  const files = (await filesIn(OUTPUT, { recursive: true })).filter((file) =>
    /\.(js|css|ttf)$/.test(file),
  );
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, quality));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

/** Builds the web app into mobile/dist, unless what is there was built from these same sources. */
export async function buildWebApp() {
  const fingerprint = await fingerprintSources();
  if (existsSync(STAMP) && (await readFile(STAMP, "utf8")) === fingerprint) return;

  console.error("Building the web app. This takes a minute or two.");
  exportApp({ platform: "web", outputDir: OUTPUT });
  await addServiceWorker();
  await compressFiles();
  await writeFile(STAMP, fingerprint);
}
