import { test as base, expect } from "@playwright/test";
import { signIn } from "./browser.js";
import { serveSite } from "./sites.js";

export { expect };

function throwOnPolicyViolation() {
  addEventListener("securitypolicyviolation", ({ violatedDirective, blockedURI, sourceFile }) => {
    throw new Error(`${violatedDirective} blocked ${blockedURI} in ${sourceFile}`);
  });
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serveSite();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 60_000 },
  ],

  community: ({ server }, use) => use(server.community),

  /** `openApp(path, { as })` gives a page on a device of its own. Any error in it fails the test. */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const errors = [];

    await use(async (path, { as: person, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.origin, ...options });
      contexts.push(context);
      context.on("weberror", (failure) => errors.push(failure.error().message));
      await context.addInitScript(throwOnPolicyViolation);
      if (person) await signIn(context, person);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "errors in the page").toEqual([]);
  },
});
