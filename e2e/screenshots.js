// Redraws the README's pictures from the sample community: node e2e/screenshots.js
import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { chromium, expect } from "@playwright/test";
import sharp from "sharp";
import { buildWebApp } from "../scripts/webBuild.js";
import { launchOptions, PHONE, signIn } from "./support/browser.js";
import { highlightedPost } from "./support/screen.js";
import { addSample, serveSite } from "./support/sites.js";

const FOLDER = fileURLToPath(new URL("../docs/screenshots/", import.meta.url));

await buildWebApp();
await mkdir(FOLDER, { recursive: true });
const server = await serveSite();
const { accounts, forum, thread, post47 } = await addSample(server);
const browser = await chromium.launch(launchOptions);

// Pictures below the fold wait to be scrolled to.
const picturesHaveLoaded = () =>
  [...document.images].every(
    (image) =>
      image.complete || image.getBoundingClientRect().top > innerHeight || !image.checkVisibility(),
  );

async function capture(colorScheme, path, person) {
  const page = await browser.newPage({ viewport: PHONE, colorScheme, serviceWorkers: "block" });
  if (person) await signIn(page.context(), person);
  await page.goto(server.origin + path, { waitUntil: "networkidle" });
  if (path.includes("?post=")) await expect(highlightedPost(page)).toBeInViewport({ ratio: 1 });
  await page.waitForFunction(picturesHaveLoaded);
  return page.screenshot({ animations: "disabled" }).finally(() => page.close());
}

try {
  for (const scheme of ["dark", "light"]) {
    const shots = [];
    for (const path of ["/", "/news", forum.targetPath, `${thread.targetPath}?post=${post47.id}`]) {
      shots.push(await capture(scheme, path, accounts.member));
    }
    shots.push(await capture(scheme, "/sign-in"));
    await sharp(shots, { join: { across: shots.length, shim: 16, background: "#808080" } })
      .png({ palette: true })
      .toFile(`${FOLDER}${scheme}.png`);
  }
} finally {
  await browser.close();
  await server.stop();
}
