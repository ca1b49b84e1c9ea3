import { MESSAGES } from "@charcha/contract";
import { screen, waitFor } from "@testing-library/react-native";
import {
  device,
  fill,
  find,
  launch,
  pullToRefresh,
  restart,
  see,
  seeGone,
  signIn,
  standIn,
  tap,
  writeReply,
} from "../../../testing";

const storedText = () => [...device.storage.values()].join();

async function signUp(email) {
  await tap("New here? Create account");
  await fill("Email", email);
  await fill("Password", "a long password");
  await tap("Create account");
  await see(/choose your username/);
}

async function chooseUsername(username) {
  await fill("Username", username);
  await tap("I'm 13 or older, and I agree");
}

async function openSignIn() {
  await tap("Me", "tab");
  await tap("Sign in");
}

test("a guest signs up, picks a free username, and is returned to their reply", async () => {
  await standIn.person({ username: "Riya" });
  const topic = await standIn.topic();
  await launch({ at: topic.targetPath });
  await tap("Write a reply…");

  await signUp("riya.k@example.com");
  await chooseUsername("riya");
  await find("alert", MESSAGES.usernameTaken);
  await chooseUsername("riya_k");

  expect(await screen.findByLabelText("Your reply")).toBeVisible();
});

test("a write that was given up does not run at a later sign-in", async () => {
  const [topic, member] = [await standIn.topic(), await standIn.person()];
  await launch({ at: topic.targetPath });
  await tap("Write a reply…");
  await tap("Close");
  await tap("Back");

  await openSignIn();
  await signIn(member);

  await find("heading", member.displayName);
  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

test("an interrupted sign-up opens again at the username", async () => {
  await launch({ at: "/sign-in" });
  await signUp("dev@example.com");

  await restart();
  await chooseUsername("dev_fan");

  await tap("Me", "tab");
  expect(await find("heading", "dev_fan")).toBeVisible();
});

test("a wrong password is answered in the form, which keeps what was typed", async () => {
  const member = await standIn.person();
  await launch({ at: "/sign-in" });

  await signIn({ ...member, password: "not the password" });

  expect(await find("alert", /password/)).toBeVisible();
  const emailFields = screen.getAllByLabelText("Email", { includeHiddenElements: true });
  expect(emailFields).toHaveLength(1);
  expect(emailFields[0]).toHaveDisplayValue(member.email);
});

test("the token is kept in the secure store alone, and signs the member in after a restart", async () => {
  const member = await standIn.person();
  await launch({ at: "/sign-in" });
  await signIn(member);
  await see(MESSAGES.emptyFeed);
  await waitFor(() => expect(device.storage.get("charcha.cache")).toContain(`:${member.id}"`));

  const [token] = device.keychain.values();
  expect((await standIn.call({ token }, "GET /me")).id).toBe(member.id);
  expect(storedText()).not.toContain(token);
  expect(storedText()).not.toContain(member.password);

  await restart({ at: "/me" });
  expect(await find("heading", member.displayName)).toBeVisible();
});

test("a 401 clears the token and opens Sign-in, and the reply is still there to send", async () => {
  const [topic, member] = [await standIn.topic(), await standIn.person()];
  await launch({ at: topic.targetPath, as: member });
  await writeReply("Worth keeping");
  await standIn.fail(`POST /topics/${topic.id}/posts`, 401);

  await tap("Send");
  await see("Your sign-in has ended. Please sign in again.");
  await screen.findByLabelText("Email");
  expect(device.keychain.size).toBe(0);
  await standIn.heal();
  await signIn(member);
  await tap("Send");

  expect(await screen.findByLabelText("Post 2, highlighted")).toHaveTextContent(/Worth keeping/);
});

test("when one member signs out during a request, the next sees nothing of theirs", async () => {
  const [asha, bela] = [await standIn.person(), await standIn.person()];
  const topic = await standIn.topic({ title: "Only Asha follows this" });
  await standIn.call(asha, `PUT /follows/forum/${topic.forumId}`);
  await launch({ as: asha });
  await tap(/Only Asha follows this/, "link");
  await tap("Like, 0 likes");
  await writeReply("A private thought");
  await tap("Close");
  await tap("Keep draft");
  await tap("Back");
  await standIn.fail("GET /feed", "late");
  await pullToRefresh();
  await waitFor(async () => expect(await standIn.countWaiting()).toBeGreaterThan(0));
  await standIn.heal();

  await tap("Me", "tab");
  await tap("Settings", "link");
  await tap("Sign out");
  await tap("Yes, sign out");
  await openSignIn();
  await signIn(bela);
  await find("heading", bela.displayName);
  await standIn.release();
  await tap("Home", "tab");

  await see(MESSAGES.emptyFeed);
  await seeGone("Only Asha follows this");
  await waitFor(() => expect(device.storage.get("charcha.cache")).toContain(`:${bela.id}"`));
  const { queries } = JSON.parse(device.storage.get("charcha.cache")).clientState;
  // The topic is public, so it may be among the highlights that were shown to the guest in between.
  const membersOwn = queries.filter(({ queryKey }) => !queryKey.includes("highlights"));
  expect(JSON.stringify(membersOwn)).not.toContain("Only Asha follows this");
  expect(storedText()).not.toContain("A private thought");
  expect(storedText()).not.toContain(asha.email);
  await restart({ at: topic.targetPath });
  await find("button", "Like, 1 like");
  await find("button", "Write a reply…");
});
