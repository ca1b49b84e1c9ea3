import { MESSAGES } from "#contract";
import { button, field, highlightedPost, post, text } from "./support/screen.js";
import { expect, test } from "./support/test.js";

async function longTopic(community, postCount) {
  const by = await community.person();
  const topic = await community.topic({ by });
  for (let position = 2; position <= postCount; position += 1)
    await community.reply({ by, topicId: topic.id });
  return topic;
}

async function sendReply(page, words) {
  await button(page, "Write a reply…").click();
  await field(page, "Your reply").fill(words);
  await button(page, "Send").click();
  await expect(highlightedPost(page)).toContainText(words);
}

const topOf = async (locator) => (await locator.boundingBox()).y;

test("a reply arrives live without moving the reader, and after a dropped connection", async ({
  community,
  openApp,
  server,
}) => {
  const topic = await longTopic(community, 12);
  const reader = await openApp(topic.targetPath, { as: await community.person() });
  const writer = await openApp(topic.targetPath, { as: await community.person() });
  const before = await topOf(post(reader, 2));

  await sendReply(writer, "Live from the sofa");
  await expect(button(reader, "1 new reply")).toBeVisible();
  expect(await topOf(post(reader, 2))).toBe(before);
  await button(reader, "1 new reply").click();
  await expect(text(reader, "Live from the sofa")).toBeInViewport();

  await reader.context().setOffline(true);
  await expect(text(reader, MESSAGES.offlineBanner)).toBeVisible();
  server.site.clock.advance(11_000);
  await sendReply(writer, "Sent during the tunnel");
  await expect(post(reader, 14)).toHaveCount(0);
  await reader.context().setOffline(false);
  await expect(post(reader, 14)).toContainText("Sent during the tunnel");
});

test("a mention in post 47 opens the thread there, until the post is hidden", async ({
  community,
  openApp,
}) => {
  const [topic, member] = [await longTopic(community, 46), await community.person()];
  const page = await openApp("/", { as: member });
  await expect(button(page, "Notifications")).toBeVisible();

  const mention = await community.reply({
    topicId: topic.id,
    body: `<p>@${member.username} dekho</p>`,
  });
  await button(page, "Notifications, 1 unread").click();
  await page.getByRole("link", { name: /mentioned you in.*dekho/ }).click();
  await expect(highlightedPost(page)).toContainText("#47");
  await expect(highlightedPost(page)).toBeInViewport({ ratio: 0.9 });

  await (
    await community.person({ role: "moderator" })
  ).put(`/posts/${mention.id}/hidden`, { reason: "Spam" });
  await expect(highlightedPost(page)).toContainText(MESSAGES.postRemoved);
  await page.reload();
  await expect(highlightedPost(page)).toContainText(MESSAGES.postRemoved);
});

test("a thread opens at its first unread post, and an earlier page loads without a jump", async ({
  community,
  openApp,
}) => {
  const [topic, member] = [await longTopic(community, 95), await community.person()];
  await member.put(`/topics/${topic.id}/read`, { position: 61 });
  const page = await openApp("/", { as: member });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/posts?page=2", (route) => released.then(() => route.continue()));

  await page.goto(topic.targetPath);
  await expect(post(page, 62)).toBeInViewport({ ratio: 0.9 });
  await expect(post(page, 61)).not.toBeInViewport({ ratio: 0.2 });
  const before = await topOf(post(page, 62));
  release();

  await expect(post(page, 60)).toBeAttached();
  await expect.poll(() => topOf(post(page, 62))).toBeCloseTo(before, -1);
  await post(page, 62).hover();
  await page.mouse.wheel(0, -600);
  await expect(post(page, 59)).toBeInViewport();
});

test("a member mentions someone, covers a spoiler, and edits the post", async ({
  community,
  openApp,
}) => {
  const topic = await community.topic();
  const page = await openApp(topic.targetPath, { as: await community.person() });
  await button(page, "Write a reply…").click();
  await field(page, "Your reply").pressSequentially("Suno @");
  await button(page, `@${topic.author.username}`).click();
  await button(page, "Spoiler").click();
  await expect(field(page, "Your reply")).toBeFocused();
  await page.keyboard.type("Mira dies");
  await button(page, "Send").click();

  await expect(post(page, 2)).toContainText(`Suno @${topic.author.username}`);
  await expect(post(page, 2)).not.toContainText("Mira dies");
  await post(page, 2)
    .getByRole("button", { name: /Spoiler/ })
    .click();
  await expect(post(page, 2)).toContainText("Mira dies");

  await button(page, "Options for post 2").click();
  await button(page, "Edit post").click();
  await expect(field(page, "Your post")).toHaveText(
    `Suno @${topic.author.username} [spoiler]Mira dies[/spoiler]`,
  );
  await field(page, "Your post").fill("Never mind");
  await button(page, "Save").click();
  await expect(post(page, 2)).toContainText(/edited.*Never mind/);
});

test("a report reaches the queue, and the author is told why the post was hidden", async ({
  community,
  openApp,
}) => {
  const [topic, troll] = [await community.topic(), await community.person()];
  const { url } = await community.picture(troll);
  await community.reply({
    by: troll,
    topicId: topic.id,
    body: `<p>call 5550123</p><img src="${url}" alt="A number">`,
  });
  const reporter = await openApp(topic.targetPath, { as: await community.person() });
  await button(reporter, "Options for post 2").click();
  await button(reporter, "Report post").click();
  await button(reporter, "Someone's private details").click();
  await expect(text(reporter, /A moderator will look/)).toBeVisible();

  const moderator = await openApp("/moderation", {
    as: await community.person({ role: "moderator" }),
  });
  await moderator.getByRole("link", { name: topic.title }).click();
  await button(moderator, "Hide post").click();
  await field(moderator, "Reason").fill("No phone numbers");
  await button(moderator, "Hide").click();
  await expect(post(reporter, 2)).toContainText(MESSAGES.postRemoved);

  await moderator.reload();
  await expect(moderator.getByAltText("A number").first()).toHaveJSProperty("complete", true);
  await expect(
    text(await openApp("/notifications", { as: troll }), "No phone numbers"),
  ).toBeVisible();
});

test("Back from a profile returns to the same place in the thread", async ({
  community,
  openApp,
}) => {
  const topic = await longTopic(community, 25);
  const page = await openApp(topic.targetPath);
  await post(page, 1).hover();
  await page.mouse.wheel(0, 1200);
  await expect(post(page, 13)).toBeInViewport({ ratio: 1 });
  const before = await topOf(post(page, 13));

  await post(page, 13).getByRole("link").click();
  await expect(page.getByRole("tab", { name: "Replies" })).toBeVisible();
  await page.goBack();

  await expect(post(page, 13)).toBeInViewport();
  await expect.poll(() => topOf(post(page, 13))).toBeCloseTo(before, -1);
});
