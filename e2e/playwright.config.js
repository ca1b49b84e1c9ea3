import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/browser.js";

export default defineConfig({
  outputDir: "../test-results",
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions,
    viewport: PHONE,
    actionTimeout: 10_000,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
