import { ACCENTS } from "#contract";
import { TEST_PASSWORD } from "#testing/community.js";
import { button, field, highlightedPost, radio, text } from "./support/screen.js";
import { expect, test } from "./support/test.js";

test("a guest who taps Reply is asked to sign in", async ({ community, openApp }) => {
  const page = await openApp((await community.topic()).targetPath);
  await button(page, "Reply").click();
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(field(page, "Email")).toBeVisible();
});

test("a guest signs up and returns to the reply", async ({ community, openApp }) => {
  const taken = await community.person();
  const page = await openApp((await community.topic()).targetPath);
  await button(page, "Write a reply…").click();
  await button(page, "New here? Create account").click();
  await field(page, "Email").fill("meher@example.com");
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await button(page, "Create account").click();

  await field(page, "Username").fill(taken.username);
  await expect(text(page, /taken/)).toBeVisible();
  await field(page, "Username").fill("meher_writes");
  await button(page, "I'm 13 or older, and I agree").click();

  await field(page, "Your reply").fill("My first post here.");
  await button(page, "Send").click();
  await expect(highlightedPost(page)).toContainText("My first post here.");
  await expect(highlightedPost(page)).toContainText("meher_writes");
});

test("the theme and accent outlast a restart", async ({ community, openApp }) => {
  const accent = new RegExp(`^${ACCENTS[4]}$`, "i");
  const page = await openApp("/settings", { as: await community.person(), colorScheme: "light" });
  const titleColour = () =>
    page.getByRole("heading", { name: "Settings" }).evaluate((h) => getComputedStyle(h).color);
  await expect(radio(page, "System")).toBeChecked();
  const inLight = await titleColour();
  await radio(page, "Dark").click();
  await radio(page, accent).click();
  await expect(radio(page, accent)).toBeChecked();

  await page.reload();
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(radio(page, accent)).toBeChecked();
  expect(await titleColour()).not.toBe(inLight);
});
