import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { clientOf, communityOf, TEST_PASSWORD } from "#testing/community.js";
import { NEEDS_POSTGRES, startTestSite } from "#testing/testSite.js";

const atOnce = (count, action) => Promise.all(Array.from({ length: count }, (_, n) => action(n)));
const outcomesOf = (answers) =>
  answers.map(({ status, body }) => body.error?.code ?? status).sort();
const REPLY = { body: "<p>Sahi baat.</p>" };

describe("requests that overlap", NEEDS_POSTGRES, () => {
  let testSite, guest, person, topic;
  before(async () => {
    testSite = await startTestSite();
    ({ guest, person, topic } = communityOf(testSite));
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
