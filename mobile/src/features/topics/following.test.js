import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import {
  fill,
  find,
  goOffline,
  launch,
  see,
  seeGone,
  standIn,
  tap,
  writeReply,
} from "../../../testing";

let member;
let topic;

async function addReplies(lastPosition) {
  const by = await standIn.person();
  const ids = {};
  for (let position = 2; position <= lastPosition; position += 1) {
    ids[position] = (
      await standIn.reply({ by, topicId: topic.id, body: `<p>Thought ${position}</p>` })
    ).id;
  }
  return ids;
}

const unreadCount = async () => (await standIn.call(member, `GET /topics/${topic.id}`)).unreadCount;

beforeEach(async () => {
  member = await standIn.person();
  topic = await standIn.topic();
});

test("a topic read up to 30, whose post 31 is removed, counts the rest as new and opens at 32", async () => {
  const ids = await addReplies(45);
  await standIn.call(member, `PUT /topics/${topic.id}/read`, { position: 30 });
  await standIn.call(await standIn.person({ role: "moderator" }), `PUT /posts/${ids[31]}/hidden`, {
    reason: "Spam",
  });
  await launch({ at: `/forum/${topic.forumId}`, as: member });

  await tap(/14 new/, "link");

  expect(await see("Thought 32")).toBeVisible();
  await waitFor(async () => expect(await unreadCount()).toBeLessThan(14));
});

test("reading a topic clears its count in the forum", async () => {
  await addReplies(3);
  await launch({ at: `/forum/${topic.forumId}`, as: member });
  await tap(/3 new/, "link");
  await see("Thought 3");
  await waitFor(async () => expect(await unreadCount()).toBe(0));

  await tap("Back");

  await find("button", "New topic");
  await seeGone("3 new");
});

test("the Forums tab leads with followed forums' activity, and a forum can be marked read", async () => {
  await standIn.call(member, `PUT /follows/forum/${topic.forumId}`);
  await launch({ at: "/forums", as: member });
  await find("heading", "Your forums");
  await find("heading", "Busy now");

  const [followed] = await screen.findAllByRole("link", { name: topic.forumName });
  expect(within(followed).getByText("1 new")).toBeVisible();
  await userEvent.press(followed);
  await tap("Unread", "tab");
  await see(topic.title);
  await tap("Mark forum read");

  expect(await see("You're all caught up")).toBeVisible();
});

test("a reply arrives live with a pill, also one made while the socket was down", async () => {
  await addReplies(20);
  await launch({ at: topic.targetPath, as: member });
  await see("Thought 2");
  await waitFor(async () => expect(await standIn.countSockets()).toBe(1));

  await standIn.reply({ topicId: topic.id });
  await find("button", "1 new reply");

  await standIn.fail("GET /ws", "down");
  await standIn.dropSockets();
  await standIn.reply({ topicId: topic.id });
  await standIn.heal();

  expect(await find("button", "2 new replies")).toBeVisible();
});

test("an event that the stand-in's socket emits reaches the app", async () => {
  await launch({ at: topic.targetPath, as: member });
  await find("button", "Write a reply…");
  await waitFor(async () => expect(await standIn.countSockets()).toBe(1));
  await standIn.fail("GET /me", 401);

  await standIn.emit({ type: "account.changed" });

  expect(await screen.findByLabelText("Password")).toBeVisible();
});

test("the page chip jumps to the last page", async () => {
  await addReplies(62);
  await launch({ at: topic.targetPath });

  await tap("Page 1 of 3");
  await tap("Page 3, the latest");

  await seeGone("Thought 2");
  expect(await see(/^Thought (4|5|6)\d$/)).toBeVisible();
});

test("a post's link can be copied", async () => {
  const ids = await addReplies(2);
  await launch({ at: topic.targetPath });

  await tap("Options for post 2");
  await tap("Copy link");

  await see("Link copied");
  expect(setStringAsync).toHaveBeenCalledWith(
    `${standIn.origin}${topic.targetPath}?post=${ids[2]}`,
  );
});

test("a quote leads to its source", async () => {
  const ids = await addReplies(2);
  await standIn.reply({ topicId: topic.id, quotePostId: ids[2] });
  await launch({ at: topic.targetPath });

  await tap(/Thought 2/, "link");

  expect(await screen.findByLabelText("Post 2, highlighted")).toBeVisible();
});

test("a name opens its member's profile, and a member renames themselves", async () => {
  await standIn.reply({ by: member, topicId: topic.id, body: "<p>My two paise</p>" });
  await launch({ at: topic.targetPath, as: member });
  await tap(member.username, "link");
  await tap("Replies", "tab");
  await find("link", /My two paise/);
  await tap("Back");
  await tap("Back");

  await tap("Me", "tab");
  await tap("Edit profile");
  await fill("Display name", "रिया शर्मा");
  await tap("Save");

  expect(await find("heading", "रिया शर्मा")).toBeVisible();
});

test("a reply from far back leaves the reader where they were", async () => {
  await addReplies(40);
  await launch({ at: topic.targetPath, as: member });
  await waitFor(async () => expect(await unreadCount()).toBeLessThan(40));

  await writeReply("Still catching up");
  await tap("Send");

  await see("Posted as #41. Tap to go there.");
  expect(await see("Thought 2")).toBeVisible();
  expect(await unreadCount()).toBeGreaterThan(20);
});

test("offline, a jump to a page that is not on the device keeps the thread on screen", async () => {
  await addReplies(62);
  await launch({ at: topic.targetPath, as: member });
  await see("Thought 2");
  await goOffline();

  await tap("Page 1 of 3");
  await tap("Page 3, the latest");

  await see(/isn't on your device yet/);
  expect(screen.getByText("Thought 2")).toBeVisible();
});
