import { MESSAGES } from "#contract";
import { button, field, highlightedPost, text } from "./support/screen.js";
import { expect, test } from "./support/test.js";

test("a reply cannot be sent until the connection is back", async ({ community, openApp }) => {
  const page = await openApp((await community.topic()).targetPath, {
    as: await community.person(),
  });
  await button(page, "Write a reply…").click();
  await field(page, "Your reply").fill("Written in a tunnel.");
  await page.context().setOffline(true);
  await expect(button(page, "Send")).toBeDisabled();
  await expect(text(page, MESSAGES.offlineWrite).last()).toBeVisible();

  await page.context().setOffline(false);
  await button(page, "Send").click();
  await expect(highlightedPost(page)).toContainText("Written in a tunnel.");
});

test("an offline restart shows the feed and what was read", async ({ community, openApp }) => {
  const { title } = await community.article({ body: "<p>Filming moves to Shimla.</p>" });
  const page = await openApp("/", { serviceWorkers: "allow" });
  await text(page, title).click();
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller && localStorage["charcha.cache"]?.includes("<p>Filming"),
  );

  await page.context().setOffline(true);
  await page.goto("/");
  await expect(text(page, MESSAGES.offlineBanner)).toBeVisible();
  await text(page, title).click();
  await expect(text(page, "Filming moves to Shimla.")).toBeVisible();
});
