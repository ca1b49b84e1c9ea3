import { MESSAGES } from "@charcha/contract";
import { screen, waitFor } from "@testing-library/react-native";
import tokens from "@shared/theme/tokens.json";
import {
  find,
  goOffline,
  goOnline,
  launch,
  pullToRefresh,
  restart,
  see,
  standIn,
  tap,
  writeReply,
} from "../../testing";

test("1. a guest who taps Reply gets the Sign-in screen", async () => {
  const topic = await standIn.topic();
  await launch({ at: topic.targetPath });

  await tap("Reply");

  expect(await see("Sign in to reply to this topic")).toBeVisible();
  expect(screen.getByLabelText("Password")).toBeVisible();
});

test("2. a followed forum's new topic appears on Home", async () => {
  const { forumId } = await standIn.entity({ name: "Aangan" });
  const member = await standIn.person();
  await launch({ as: member });
  await see(MESSAGES.emptyFeed);

  await tap("Discover");
  await tap("Follow Aangan");
  await waitFor(async () =>
    expect((await standIn.call(member, `GET /forums/${forumId}`)).following).toBe(true),
  );
  await standIn.topic({ forumId, title: "Who sent the letter?" });
  await tap("Home", "tab");
  await pullToRefresh();

  expect(await see("Who sent the letter?")).toBeVisible();
});

test("3. a vote counts once, and a second is blocked", async () => {
  const topic = await standIn.topic({ poll: { options: ["Mira", "Tara"], multi: false } });
  const member = await standIn.person();
  await launch({ at: topic.targetPath, as: member });
  await see("0 votes");

  await tap("Mira", "radio");
  await tap("Vote");

  await find("img", "Mira: 1 vote, 100%, your choice");
  expect(screen.getByText(MESSAGES.alreadyVoted)).toBeVisible();
  expect(screen.queryByRole("radio", { name: "Tara" })).toBeNull();
  expect(screen.queryByRole("button", { name: "Vote" })).toBeNull();
  const again = { optionIds: [topic.poll.options[1].id] };
  await expect(standIn.call(member, `POST /polls/${topic.poll.id}/votes`, again)).rejects.toThrow(
    MESSAGES.alreadyVoted,
  );
});

test("7. offline, a reply cannot be posted and the app says why", async () => {
  const topic = await standIn.topic();
  await launch({ at: topic.targetPath, as: await standIn.person() });
  await find("button", "Write a reply…");

  await goOffline();
  expect(await see(MESSAGES.offlineWrite)).toBeVisible();
  expect(await find("button", "Write a reply…")).toBeDisabled();

  await goOnline();
  await writeReply("Written in a tunnel");
  await goOffline();
  expect(await see(MESSAGES.offlineWrite)).toBeVisible();
  expect(await find("button", "Send")).toBeDisabled();
});

test.each(["guest", "member"])(
  "8. a %s's dark theme and fifth accent outlast a restart",
  async (who) => {
    const ground = (scheme) => ({ backgroundColor: tokens.schemes[scheme].background });
    await launch({ at: "/settings", as: who === "member" && (await standIn.person()) });
    expect(await find("radio", "System")).toBeChecked();
    expect(screen.getByTestId("app-frame")).toHaveStyle(ground("light"));

    await tap("Dark", "radio");
    await tap("Jade", "radio");
    await restart({ at: "/settings" });

    expect(await find("radio", "Dark")).toBeChecked();
    expect(await find("radio", "Jade")).toBeChecked();
    expect(screen.getByTestId("app-frame")).toHaveStyle(ground("dark"));
    await tap("Back");
    expect(await see("Home")).toHaveStyle({ color: Object.values(tokens.accents)[4].dark });
  },
);
