import { MESSAGES } from "@charcha/contract";
import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  device,
  find,
  launch,
  restart,
  see,
  standIn,
  tap,
  tapInTray,
  write,
  writeReply,
} from "../../../testing";
import { createLocalPushGateway } from "./libs/localPushGateway";

let member;
let topic;

const mention = (fields) =>
  standIn.reply({ topicId: topic.id, body: `<p>@${member.username} you called it</p>`, ...fields });
const highlighted = (position) => screen.findByLabelText(`Post ${position}, highlighted`);
const socketIsOpen = () => waitFor(async () => expect(await standIn.countSockets()).toBe(1));

beforeEach(async () => {
  member = await standIn.person();
  topic = await standIn.topic();
});

test("acceptance 5: a mention in post 47 opens the thread with post 47 highlighted", async () => {
  const by = await standIn.person();
  for (let position = 2; position < 47; position += 1)
    await standIn.reply({ by, topicId: topic.id });
  await launch({ as: member });
  await socketIsOpen();

  await mention({ by });
  await tap("Notifications, 1 unread");
  await tap(/mentioned you in/, "link");

  expect(await highlighted(47)).toHaveTextContent(/you called it/);
  await waitFor(async () =>
    expect(await standIn.call(member, "GET /notifications/unread")).toEqual({ count: 0 }),
  );
});

describe("with permission given", () => {
  let post;

  beforeEach(async () => {
    await launch({ as: member });
    device.push.permission = "granted";
    await socketIsOpen();
    post = await mention();
    await waitFor(() => expect(device.push.tray).toHaveLength(1));
  });

  test("a socket event becomes a local notification, without the post's words, that opens the post", async () => {
    const [shown] = device.push.tray;
    expect(shown.request.content.title).toMatch(/mentioned you in/);
    expect(JSON.stringify(shown)).not.toContain("you called it");

    act(() => tapInTray(shown));

    expect(await highlighted(2)).toBeVisible();
  });

  test("a tap that starts the app opens its target, and says if the post was removed", async () => {
    await standIn.call(
      await standIn.person({ role: "moderator" }),
      `PUT /posts/${post.id}/hidden`,
      { reason: "Spam" },
    );
    device.push.lastResponse = { notification: device.push.tray[0] };

    await restart();

    expect(await highlighted(2)).toHaveTextContent(new RegExp(MESSAGES.postRemoved));
  });

  test("signing out clears the tray", async () => {
    await tap("Me", "tab");
    await tap("Settings", "link");
    await tap("Sign out");
    await tap("Yes, sign out");

    await waitFor(() => expect(device.push.tray).toEqual([]));
  });
});

test("permission is asked for after a first reply, and the device's token goes to the server", async () => {
  await launch({ at: topic.targetPath, as: member });
  device.push.token = { type: Platform.OS, data: `token-of-${member.id}` };
  await writeReply("First!");
  expect(device.push.permission).toBe("undetermined");

  await tap("Send");

  await waitFor(async () =>
    expect(await standIn.devicesOf(member)).toEqual([
      { platform: Platform.OS, deviceToken: `token-of-${member.id}` },
    ]),
  );
});

test("a build without push credentials gives no token and shows no error", async () => {
  await launch({ at: "/notifications", as: member });

  await see("Nothing yet");
  await waitFor(() => expect(device.push.permission).toBe("granted"));
  expect(await standIn.devicesOf(member)).toEqual([]);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("mentions are turned off in Settings", async () => {
  await launch({ at: "/settings", as: member });
  await tap("Mentions", "switch");
  await waitFor(async () =>
    expect((await standIn.call(member, "GET /me")).settings.notifyMentions).toBe(false),
  );

  await mention();

  expect((await standIn.call(member, "GET /notifications")).items).toEqual([]);
});

test("a watched topic's replies are listed, and all are marked read at once", async () => {
  await launch({ at: topic.targetPath, as: member });
  await tap("Topic options");
  await tap("Watch topic");
  await see("You'll hear of every reply.");
  await standIn.reply({ topicId: topic.id });
  await standIn.reply({ topicId: topic.id });

  await tap("Back");
  await tap("Notifications, 2 unread");
  await tap("Mark all read");
  await tap("Back");

  expect(await find("button", "Notifications")).toBeVisible();
});

test("the local gateway delivers a test payload, and a tap on it, to its listeners", () => {
  const [present, received, opened] = [jest.fn(), jest.fn(), jest.fn()];
  const gateway = createLocalPushGateway(present);
  const payload = { kind: "reply", targetPath: "/topic/9?post=47" };
  gateway.onReceive(received);
  gateway.onOpen(opened);

  gateway.emit(payload);
  expect(received).toHaveBeenCalledWith(payload);
  expect(opened).not.toHaveBeenCalled();

  const [, tapIt] = present.mock.calls[0];
  tapIt();
  expect(opened).toHaveBeenCalledWith(payload);
});

test("Reply on a post reaches its author as a reply, even with mentions turned off", async () => {
  await standIn.call(member, "PATCH /me/settings", { notifyMentions: false });
  await standIn.reply({ by: member, topicId: topic.id });
  await launch({ at: topic.targetPath, as: await standIn.person() });

  await userEvent.press(
    within(await screen.findByLabelText("Post 2")).getByRole("button", { name: "Reply" }),
  );
  await write("Your reply", "Quite right");
  await tap("Send");

  await highlighted(3);
  expect((await standIn.call(member, "GET /notifications")).items).toMatchObject([
    { kind: "reply" },
  ]);
});
