import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR, MINUTE } from "#platform/clock.js";
import { sweepsOf } from "#platform/sweeps.js";
import { clientOf, communityOf, outcomeOf, TEST_PASSWORD } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";
import { endAllSessions, startSession } from "./index.js";

const { site, app, stop } = await startTestSite();
after(stop);
const { guest, person, newcomer } = communityOf({ site, app });

const signUp = (email, headers) =>
  guest.post("/auth/signup", { email, password: TEST_PASSWORD }, headers);
const signIn = (email, password = TEST_PASSWORD) => guest.post("/auth/login", { email, password });
const rowsOf = (table) => site.db.selectFrom(table).selectAll().execute();

test("an address is one account however it is typed", async () => {
  const { user } = (await signUp("riya@example.com")).body;
  assert.deepEqual([user.role, user.username], ["member", null]);
  assert.equal((await signIn(" Riya@Example.com ")).body.user.id, user.id);
  assert.equal(await outcomeOf(signUp("RIYA@example.com")), "409 taken");
});

test("a repeated sign-up signs in to the same account, and no secret is stored", async () => {
  const send = async () => (await signUp("dev@example.com", { "idempotency-key": "once" })).body;
  const [first, second] = [await send(), await send()];
  assert.equal(second.user.id, first.user.id);

  const stored = JSON.stringify(
    await Promise.all(["users", "sessions", "idempotencyKeys"].map(rowsOf)),
  );
  assert.match(stored, /\$argon2id\$/);
  for (const secret of [first.token, TEST_PASSWORD]) assert.ok(!stored.includes(secret));
});

test("a wrong password and an unknown address get the same answer", async () => {
  const wrong = await signIn((await person()).email, "not it");
  assert.equal(await outcomeOf(wrong), "401 wrong_credentials");
  assert.deepEqual((await signIn("nobody@example.com")).body, wrong.body);
});

test("ten wrong passwords pause that account's sign-in, and no other", async () => {
  const [{ email }, neighbour] = [await person(), await person()];
  for (let tries = 0; tries < 10; tries += 1)
    assert.equal((await signIn(email, "not it")).status, 401);
  const paused = await signIn(email);
  assert.equal(await outcomeOf(paused), "429 rate_limited");
  assert.ok(Number(paused.headers["retry-after"]) > 0);
  assert.equal((await signIn(neighbour.email)).status, 200);
  site.clock.advance(15 * MINUTE);
  assert.equal((await signIn(email)).status, 200);
});

test("an address may sign up 100 accounts an hour", async () => {
  site.clock.advance(HOUR);
  await Promise.all(Array.from({ length: 100 }, newcomer));
  assert.equal(await outcomeOf(signUp("late@example.com")), "429 rate_limited");
  site.clock.advance(HOUR);
  assert.equal(await outcomeOf(signUp("late@example.com")), "201");
});

test("signing out ends that session alone, and revoking ends them all", async () => {
  const phone = await person();
  const laptop = clientOf(app, await startSession(site, phone.id));
  assert.equal(await outcomeOf(phone.post("/auth/logout")), "204");
  assert.equal(await outcomeOf(phone.get("/me")), "401 signed_out");
  assert.equal(await outcomeOf(laptop.get("/me")), "200");
  await site.write((tx) => endAllSessions(tx, phone.id));
  assert.equal(await outcomeOf(laptop.get("/me")), "401 signed_out");
});

test("a session lasts while it is used, and an idle one expires and is swept", async () => {
  const [regular, idle] = [await person(), await person()];
  await idle.get("/me");
  for (let visits = 0; visits < 2; visits += 1) {
    site.clock.advance(50 * DAY);
    assert.equal(await outcomeOf(regular.get("/me")), "200");
  }
  assert.equal(await outcomeOf(idle.get("/me")), "401 signed_out");
  for (const { run } of sweepsOf(site)) await run(site);
  assert.deepEqual(
    (await rowsOf("sessions")).map(({ userId }) => userId),
    [regular.id],
  );
});

test("a username is unique in any case, plain, unlike staff, and chosen once", async () => {
  await person({ username: "Ira" });
  const account = await newcomer();
  const claim = (username) => outcomeOf(account.post("/auth/username", { username }));
  for (const name of [
    "ira",
    "Admin",
    "site_admin",
    "siteadmin1",
    "admin_riya",
    "mod_1",
    "_staff_",
    "CharchaTeam",
  ]) {
    assert.equal(await claim(name), "409 taken", name);
    assert.equal((await account.get(`/auth/username?username=${name}`)).body.available, false);
  }
  for (const name of ["ab", "a".repeat(21), "रिया", "ri ya", "ri.ya"])
    assert.equal(await claim(name), "400 invalid", name);
  assert.equal(await outcomeOf(guest.get(`/members/${account.id}`)), "404 not_found");

  assert.equal(await claim("Meher"), "200");
  assert.equal(await claim("Meher"), "200");
  assert.equal(await claim("Meher2"), "409 conflict");
  const profile = (await guest.get(`/members/${account.id}`)).body;
  assert.deepEqual([profile.username, profile.email], ["Meher", undefined]);
});

test("ordinary names that happen to contain a staff word are free", async () => {
  const account = await newcomer();
  for (const name of ["Padmini", "badminton_fan", "pramod", "team_mira"]) {
    assert.equal((await account.get(`/auth/username?username=${name}`)).body.available, true, name);
  }
});

test("settings change one at a time, and take only known values", async () => {
  const member = await person();
  await member.patch("/me/settings", { theme: "dark" });
  await member.patch("/me/settings", { accent: "jade", role: "moderator" });
  assert.equal(await outcomeOf(member.patch("/me/settings", { accent: "beige" })), "400 invalid");
  const { settings, role } = (await member.get("/me")).body;
  assert.deepEqual([settings, role], [{ theme: "dark", accent: "jade" }, "member"]);
});
