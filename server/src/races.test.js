import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { clientOf, communityOf, TEST_PASSWORD } from "#testing/community.js";
import { NEEDS_POSTGRES, startTestSite } from "#testing/testSite.js";

const atOnce = (count, action) => Promise.all(Array.from({ length: count }, (_, n) => action(n)));
const outcomesOf = (answers) =>
  answers.map(({ status, body }) => body.error?.code ?? status).sort();
const REPLY = { body: "<p>Sahi baat.</p>" };

describe("requests that overlap", NEEDS_POSTGRES, () => {
  let testSite, guest, person, topic, reply;
  before(async () => {
    testSite = await startTestSite();
    ({ guest, person, topic, reply } = communityOf(testSite));
  });
  after(() => testSite.stop());

  const postsOf = async ({ id }) => (await guest.get(`/topics/${id}/posts`)).body.items;
  const reload = async ({ id }) => (await guest.get(`/topics/${id}`)).body;

  test("likes and unlikes leave a count that equals the stored likes", async () => {
    const thread = await topic();
    const [{ id }] = await postsOf(thread);
    const fans = await atOnce(3, () => person());

    for (let round = 0; round < 10; round += 1) {
      const answers = await atOnce(9, (n) =>
        fans[n % 3][(n + round) % 2 ? "delete" : "put"](`/posts/${id}/like`),
      );
      assert.ok(answers.every(({ status }) => status === 204));
      const likes = testSite.site.db.selectFrom("postLikes").selectAll().where("postId", "=", id);
      assert.equal((await postsOf(thread))[0].likeCount, (await likes.execute()).length);
    }
  });

  test("two different votes from each member count as one", async () => {
    const thread = await topic({ poll: { options: ["Haan", "Nahi"] } });
    const { id, options } = thread.poll;
    await atOnce(5, async () => {
      const voter = await person();
      const votes = await atOnce(2, (n) =>
        voter.post(`/polls/${id}/votes`, { optionIds: [options[n].id] }),
      );
      assert.deepEqual(outcomesOf(votes), [201, "already_voted"]);
    });

    const { poll } = await reload(thread);
    assert.deepEqual([poll.voterCount, poll.options[0].votes + poll.options[1].votes], [5, 5]);
  });

  test("replies take one position each, with no gap", async () => {
    const thread = await topic();
    const fans = await atOnce(20, () => person());
    await atOnce(20, (n) => fans[n].post(`/topics/${thread.id}/posts`, REPLY));

    assert.deepEqual(
      (await postsOf(thread)).map(({ position }) => position),
      Array.from({ length: 21 }, (_, index) => index + 1),
    );
    assert.equal((await reload(thread)).postCount, 21);
  });

  test("one member's replies to several topics meet the posting limit", async () => {
    const threads = await atOnce(3, () => topic());
    const fan = await person();
    const answers = await atOnce(3, (n) => fan.post(`/topics/${threads[n].id}/posts`, REPLY));
    assert.deepEqual(outcomesOf(answers), [201, "rate_limited", "rate_limited"]);
  });

  test("repeats under one Idempotency-Key make one post, and all get it back", async () => {
    const thread = await topic();
    const fan = await person();
    const answers = await atOnce(6, () =>
      fan.post(`/topics/${thread.id}/posts`, REPLY, { "idempotency-key": "one-draft" }),
    );

    const [, ...replies] = await postsOf(thread);
    assert.equal(replies.length, 1);
    for (const { status, body } of answers)
      assert.deepEqual([status, body.id], [201, replies[0].id]);
  });

  test("overlapping edits that add a mention notify once", async () => {
    const [by, fan] = await atOnce(2, () => person());
    const [{ id }] = await postsOf(await topic({ by }));
    const answers = await atOnce(6, (n) =>
      by.patch(`/posts/${id}`, { body: `@${fan.username} ${n}` }),
    );
    assert.deepEqual(outcomesOf(answers), Array(6).fill(200));
    assert.equal((await fan.get("/notifications")).body.items.length, 1);
  });

  test("members and moderators at work on the same topics never deadlock, and counts hold", async () => {
    const moderator = await person({ role: "moderator" });
    const forumIds = (await atOnce(2, () => topic())).map(({ forumId }) => forumId);
    const why = { reason: "Spam" };
    for (let round = 0; round < 6; round += 1) {
      const [troll, fan, ...repliers] = await atOnce(6, () => person());
      const threads = [];
      for (let n = 0; n < 4; n += 1) {
        const thread = await topic({
          by: troll,
          forumId: forumIds[n % 2],
          poll: { options: ["Haan", "Nahi"] },
        });
        threads.push({
          ...thread,
          post: `/posts/${(await reply({ by: fan, topicId: thread.id })).id}`,
        });
      }
      const answers = await Promise.all([
        moderator.put(`/members/${troll.id}/suspension`, {
          ...why,
          days: 1,
          hideRecentPosts: true,
        }),
        ...threads.flatMap(({ id, forumId, poll, post }, n) => [
          moderator.put(`/topics/${id}/forum`, { forumId: forumIds[(n + 1) % 2] }),
          repliers[n].post(`/topics/${id}/posts`, REPLY),
          repliers[n].put(`${post}/like`),
          fan.patch(post, { body: `@${troll.username}` }),
          (n + round) % 2 ? fan.delete(post) : moderator.put(`${post}/hidden`, why),
          fan.post(`/polls/${poll.id}/votes`, { optionIds: [poll.options[0].id] }),
          repliers[n].put(`/forums/${forumId}/read`),
        ]),
      ]);
      assert.deepEqual(
        answers.filter(({ status }) => status >= 500),
        [],
      );
      for (const thread of threads) {
        await moderator.delete(`/topics/${thread.id}/hidden`);
        const shown = (await postsOf(thread)).filter(({ hidden }) => !hidden);
        assert.equal((await reload(thread)).postCount, shown.length);
      }
      for (const id of forumIds) {
        const listed = (await guest.get(`/forums/${id}/topics`)).body.items;
        assert.equal((await guest.get(`/forums/${id}`)).body.topicCount, listed.length);
      }
    }
  });

  test("one username, in any case, goes to one account", async () => {
    const spellings = ["Riya", "riya", "RIYA"];
    const newcomers = await atOnce(3, async (n) => {
      const account = { email: `new${n}@example.com`, password: TEST_PASSWORD };
      return clientOf(testSite.app, (await guest.post("/auth/signup", account)).body.token);
    });
    const answers = await atOnce(3, (n) =>
      newcomers[n].post("/auth/username", { username: spellings[n] }),
    );
    assert.deepEqual(outcomesOf(answers), [200, "taken", "taken"]);
  });
});
