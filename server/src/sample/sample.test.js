import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { CATEGORY_NAMES } from "#contract";
import { clientOf, readToEnd } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";
import { TOPICS } from "./content/topics/index.js";
import { loadSample } from "./index.js";

const rowsOf = (site, table) => site.db.selectFrom(table).selectAll().execute();

describe("the sample community", () => {
  let running, guest, signIns;
  const signIn = async (role) =>
    (
      await guest.post(
        "/auth/login",
        signIns.find((one) => one.role === role),
      )
    ).body;

  before(async () => {
    running = await startTestSite();
    guest = clientOf(running.app);
    signIns = await loadSample(running.site);
  });
  after(() => running.stop());

  it("has a sign-in for each role, and no other account with a password", async () => {
    for (const role of ["member", "editor", "moderator"])
      assert.equal((await signIn(role)).user.role, role);
    const users = await rowsOf(running.site, "users");
    assert.equal(users.filter(({ passwordHash }) => passwordHash).length, 3);
  });

  it("fills every chip on the member's Home", async () => {
    const member = clientOf(running.app, (await signIn("member")).token);
    for (const filter of ["forums", "news", "people"]) {
      assert.ok((await member.get(`/feed?filter=${filter}`)).body.items.length >= 5, filter);
    }
  });

  it("has news in every category, with covers that are served", async () => {
    for (const category of Object.keys(CATEGORY_NAMES)) {
      const [{ picture }] = (await guest.get(`/articles?category=${category}`)).body.items;
      assert.equal((await running.app.inject(picture.url)).statusCode, 200);
    }
  });

  it("has a long thread with a hidden post, and a pinned and a locked topic", async () => {
    const topics = await rowsOf(running.site, "topics");
    const long = topics.find(({ postCount }) => postCount > 100);
    const { items } = (await guest.get(`/topics/${long.id}/posts?page=2`)).body;
    assert.equal(items.filter(({ hidden }) => hidden).length, 1);
    assert.ok(topics.some(({ pinned }) => pinned));
    assert.ok(topics.some(({ locked }) => locked));
  });

  it("leaves the member part of the way through, with a reply and a mention waiting", async () => {
    const { token, user } = await signIn("member");
    const member = clientOf(running.app, token);
    const { items: cards } = await readToEnd(member, "/feed?filter=forums");
    const long = cards.find(({ postCount }) => postCount > 100);
    assert.ok(long.unreadCount > 10 && long.unreadCount < 100);
    assert.ok(cards.some(({ unreadCount }) => unreadCount === 0));
    assert.ok(cards.some(({ authorId }) => authorId === user.id));

    const unread = (await member.get("/notifications")).body.items.filter(({ read }) => !read);
    assert.deepEqual(new Set(unread.map(({ kind }) => kind)), new Set(["reply", "mention"]));
    assert.ok(unread.length < 10);
  });

  it("has a spoiler topic, an edited post, and reports for the moderator", async () => {
    assert.ok((await rowsOf(running.site, "topics")).some(({ spoiler }) => spoiler));
    assert.ok((await rowsOf(running.site, "posts")).some(({ editedAt }) => editedAt));
    const moderator = clientOf(running.app, (await signIn("moderator")).token);
    const { items } = (await moderator.get("/reports")).body;
    assert.deepEqual(
      items.map(({ reportCount }) => reportCount),
      [2, 1],
    );
  });

  it("keeps every quote and vote in the content files", async () => {
    const quotes = TOPICS.flatMap(({ replies }) => replies).filter((entry) =>
      /^\w+ > /.test(entry.line ?? entry),
    );
    const posts = await rowsOf(running.site, "posts");
    assert.equal(posts.filter(({ quotePostId }) => quotePostId).length, quotes.length);

    const options = await rowsOf(running.site, "pollOptions");
    assert.deepEqual(
      Object.fromEntries(options.map(({ label, votes }) => [label, votes])),
      Object.assign({}, ...TOPICS.map(({ poll }) => poll?.votes)),
    );
  });

  it("refuses a site that has content", async () => {
    await assert.rejects(loadSample(running.site), /already has content/);
  });
});

it("leaves no rows behind when the sample fails part of the way", async (t) => {
  const { site, stop } = await startTestSite();
  t.after(stop);
  t.mock.method(site.clock, "stopAt").mock.mockImplementationOnce(() => {
    throw new Error("Cut short");
  }, 23);

  await assert.rejects(loadSample(site), /Cut short/);
  assert.deepEqual(await rowsOf(site, "users"), []);
  assert.deepEqual(await rowsOf(site, "entities"), []);
});
