import { MESSAGES } from "@charcha/contract";
import { screen } from "@testing-library/react-native";
import {
  fill,
  find,
  launch,
  see,
  seeInDraft,
  standIn,
  tap,
  write,
  writeReply,
} from "../../../testing";

let member;
let topic;

const posts = async () => (await standIn.call(null, `GET /topics/${topic.id}/posts`)).items;

beforeEach(async () => {
  member = await standIn.person();
  topic = await standIn.topic({ by: member, body: "<p>It was [spoiler]Dadi[/spoiler]</p>" });
  await standIn.reply({ topicId: topic.id });
  await launch({ at: topic.targetPath, as: member });
});

test("an edit opens on the post as it was typed, and marks it edited", async () => {
  await tap("Options for post 1");
  await tap("Edit post");
  expect(await screen.findByLabelText("Your post")).toHaveAccessibilityValue({
    text: "<p>It was [spoiler]Dadi[/spoiler]</p>",
  });

  await write("Your post", "I was wrong");
  await tap("Save");

  expect(await see(/#1 · .* · edited/)).toBeVisible();
  expect((await posts())[0].body).toBe("<p>I was wrong</p>");
});

test("a member deletes their post, and retitles their topic", async () => {
  await tap("Options for post 1");
  await tap("Delete post");
  await tap("Delete");
  await see(`#1 · ${MESSAGES.postRemoved}`);

  await tap("Topic options");
  await tap("Change title");
  await fill("Title", "Who wrote the letter?");
  await tap("Save");

  expect(await find("heading", "Who wrote the letter?")).toBeVisible();
});

test("typing @ suggests those in the thread, and the choice is mentioned", async () => {
  const { username } = (await posts())[1].author;
  await writeReply("Thanks @fa");

  await tap(`@${username}`);
  await seeInDraft(`Thanks @${username} `);
  await tap("Send");

  await screen.findByLabelText("Post 3, highlighted");
  expect((await posts())[2].mentions).toEqual([username]);
});

test("the toolbar covers the selection as a spoiler", async () => {
  await writeReply("Mira dies");

  await tap("Spoiler");
  await seeInDraft("[spoiler]Mira dies[/spoiler]");
  await tap("Send");

  await screen.findByLabelText("Post 3, highlighted");
  expect((await posts())[2].body).toBe('<p><span class="spoiler">Mira dies</span></p>');
});

test("a counter shows near the limit, and a new member is told of theirs", async () => {
  await writeReply(`@one @two ${"क".repeat(19_995)}`);

  expect(await see("5 too many")).toBeVisible();
  expect(await see(MESSAGES.newcomer)).toBeVisible();
});
