import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { MESSAGES } from "#contract";
import { HOUR, SECOND } from "#platform/clock.js";
import { communityOf, idsOf, outcomeOf, readToEnd } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";

const { site, app, stop } = await startTestSite();
after(stop);
site.clock.stopAt("2027-01-26T10:00:00Z");
const { guest, person, entity, topic, reply } = communityOf({ site, app });
const moderator = await person({ role: "moderator" });

const read = async (path, client = guest) => (await client.get(path)).body;
const hide = ({ id }) => moderator.put(`/posts/${id}/hidden`, { reason: "Spam" });
const send = (by, topicId, fields, headers) =>
  by.post(`/topics/${topicId}/posts`, { body: "<p>Wah!</p>", ...fields }, headers);
const vote = (by, poll, ...options) =>
  by.post(`/polls/${poll.id}/votes`, { optionIds: options.map(({ id }) => id) });
const pollTopic = (fields) => topic({ poll: { options: ["Mira", "Dev", "Ira"], ...fields } });
const tally = async ({ id }) =>
  (await read(`/topics/${id}`)).poll.options.map(({ votes }) => votes);

test("a topic shows its title as typed, and no spoiler in its card or quotes", async () => {
  const title = "<b>Tom & Jerry</b> 2 < 3";
  const { id, forumId } = await topic({ title, body: "<p>So [spoiler]Mira dies[/spoiler]</p>" });
  const [card] = (await read(`/forums/${forumId}/topics`)).items;
  assert.deepEqual([card.title, card.excerpt], [title, "So [spoiler]"]);
  const [opening] = (await read(`/topics/${id}/posts`)).items;
  assert.equal(opening.body, '<p>So <span class="spoiler">Mira dies</span></p>');
  assert.equal(
    (await reply({ topicId: id, quotePostId: opening.id })).quote.excerpt,
    "So [spoiler]",
  );
});

test("a link to post 47 finds its page, though posts 3 to 22 are hidden", async () => {
  const by = await person();
  const { id } = await topic();
  const posts = {};
  for (let position = 2; position <= 47; position += 1)
    posts[position] = await reply({ by, topicId: id });
  for (let position = 3; position <= 22; position += 1) await hide(posts[position]);

  const { items, page, pageCount } = await read(`/topics/${id}/posts?post=${posts[47].id}`);
  assert.deepEqual([page, pageCount, items[0].position, items.at(-1).id], [2, 2, 31, posts[47].id]);
  assert.equal((await read(`/topics/${id}/posts`)).items.length, 30);
  assert.deepEqual((await read(`/topics/${id}/posts?page=3`)).items, []);
  assert.equal((await read(`/topics/${id}`)).postCount, 27);
  assert.equal(
    await outcomeOf(guest.get(`/topics/${(await topic()).id}/posts?post=${posts[47].id}`)),
    "404 not_found",
  );
});

test("topics list pinned first, and one bumped between pages shows no row twice", async () => {
  const [by, { forumId }] = [await person(), await entity()];
  const ids = [];
  for (let count = 0; count < 24; count += 1) ids.unshift((await topic({ by, forumId })).id);
  const oldest = ids.pop();
  await moderator.put(`/topics/${oldest}/pinned`);

  const first = await read(`/forums/${forumId}/topics`);
  await reply({ by, topicId: ids[5] });
  const rest = await readToEnd(guest, `/forums/${forumId}/topics`, first.nextCursor);
  assert.deepEqual([...idsOf(first), ...idsOf(rest)], [oldest, ...ids]);
  assert.deepEqual(idsOf(await read(`/forums/${forumId}/topics`)).slice(0, 2), [oldest, ids[5]]);
});

test("a member posts once in 10 seconds, topics included, and a refusal changes nothing", async () => {
  const [member, { id, forumId }] = [await person(), await topic()];
  assert.equal(await outcomeOf(send(member, id, { quotePostId: "99999" })), "400 invalid");
  assert.equal(await outcomeOf(send(member, id)), "201");
  site.clock.advance(3 * SECOND);
  const early = await member.post(`/forums/${forumId}/topics`, { title: "Too soon", body: "Hi" });
  assert.deepEqual([early.status, early.headers["retry-after"]], [429, "7"]);
  assert.equal((await read(`/forums/${forumId}`)).topicCount, 1);
  site.clock.advance(7 * SECOND);
  assert.equal((await send(member, id)).body.position, 3);
});

test("a reply that is sent again is one post, and meets no limit", async () => {
  const [member, other, { id }] = [await person(), await person(), await topic()];
  const key = { "idempotency-key": "draft-1" };
  const [first, again] = await Promise.all([send(member, id, {}, key), send(member, id, {}, key)]);
  assert.deepEqual([first.status, again.status, again.body.id], [201, 201, first.body.id]);
  assert.equal(await outcomeOf(send(member, id, { body: "Changed" }, key)), "409 already_sent");
  assert.equal((await send(other, id, {}, key)).body.position, 3);
});

test("a hidden post's words leave the thread, quotes, lists and feed at once", async () => {
  const reader = await person();
  const { id, forumId } = await topic({ body: "<p>call 5550123</p>" });
  const [opening] = (await read(`/topics/${id}/posts`)).items;
  await reply({ topicId: id, quotePostId: opening.id });
  await reader.put(`/follows/forum/${forumId}`);
  const paths = [
    `/topics/${id}`,
    `/topics/${id}/posts`,
    `/forums/${forumId}/topics`,
    "/feed",
    "/highlights",
  ];
  async function pathsShowingIt() {
    const answers = await Promise.all(paths.map((path) => read(path, reader)));
    return paths.filter((_, place) => JSON.stringify(answers[place]).includes("5550123"));
  }
  assert.deepEqual(await pathsShowingIt(), paths);

  await hide(opening);
  await hide(opening);
  assert.deepEqual(await pathsShowingIt(), []);
  assert.equal(await outcomeOf(send(reader, id, { quotePostId: opening.id })), "400 invalid");
  assert.equal(await outcomeOf(reader.put(`/posts/${opening.id}/like`)), "404 not_found");

  await moderator.delete(`/posts/${opening.id}/hidden`);
  assert.deepEqual(await pathsShowingIt(), paths);
  const log = await site.db
    .selectFrom("moderationLog")
    .select(["action", "reason"])
    .where((row) => row.and({ itemType: "post", itemId: opening.id }))
    .orderBy("id")
    .execute();
  assert.deepEqual(log, [
    { action: "hide", reason: "Spam" },
    { action: "restore", reason: null },
  ]);
});

test("a locked topic refuses replies and votes, and says why", async () => {
  const [member, { id, poll }] = [await person(), await pollTopic()];
  await moderator.put(`/topics/${id}/locked`);
  assert.equal((await send(member, id)).body.error.message, MESSAGES.topicLocked);
  assert.equal(await outcomeOf(vote(member, poll, poll.options[0])), "403 topic_locked");
  await moderator.delete(`/topics/${id}/locked`);
  assert.equal((await send(member, id)).body.position, 2);
});

test("a single-choice poll takes one of its own options, once, even from two votes at a time", async () => {
  const [member, created, other] = [await person(), await pollTopic(), await pollTopic()];
  const { poll } = created;
  const [mira, dev] = poll.options;
  for (const options of [[], [mira, dev], [other.poll.options[0]]]) {
    assert.equal(await outcomeOf(vote(member, poll, ...options)), "400 invalid");
  }
  const outcomes = await Promise.all(
    [mira, dev].map((option) => outcomeOf(vote(member, poll, option))),
  );
  assert.deepEqual(outcomes.toSorted(), ["201", "409 already_voted"]);
  assert.deepEqual((await tally(created)).sort(), [0, 0, 1]);
  const mine = (await read(`/topics/${created.id}`, member)).poll;
  assert.deepEqual(
    [mine.voterCount, mine.myOptionIds],
    [1, [poll.options[outcomes.indexOf("201")].id]],
  );
  assert.deepEqual((await read(`/topics/${created.id}`)).poll.myOptionIds, []);
});

test("a multiple-choice poll counts each option once, until it closes", async () => {
  const created = await pollTopic({ multi: true, closesAt: site.clock.after(HOUR) });
  const [mira, , ira] = created.poll.options;
  const [early, late] = [await person(), await person()];
  await vote(early, created.poll, mira, mira, ira);
  site.clock.advance(HOUR);
  assert.equal(await outcomeOf(vote(late, created.poll, mira)), "403 poll_closed");
  assert.deepEqual(await tally(created), [1, 0, 1]);
  await assert.rejects(pollTopic({ closesAt: site.clock.now() }), /still to come/);
});

test("after any overlapping likes and unlikes, the count equals the members who like it", async () => {
  const fans = [await person(), await person(), await person()];
  const { id, forumId } = await topic();
  const opening = async (client) => (await read(`/topics/${id}/posts`, client)).items[0];
  const path = `/posts/${(await opening()).id}/like`;
  const taps = fc.array(fc.tuple(fc.nat(2), fc.constantFrom("put", "delete")), {
    minLength: 9,
    maxLength: 9,
  });
  await fc.assert(
    fc.asyncProperty(taps, async (pairs) => {
      const outcomes = await Promise.all(
        pairs.map(([fan, method]) => outcomeOf(fans[fan][method](path))),
      );
      assert.deepEqual(new Set(outcomes), new Set(["204"]));
      const likes = (await Promise.all(fans.map(opening))).filter(({ liked }) => liked).length;
      const { likeCount, liked } = await opening();
      assert.deepEqual([likeCount, liked], [likes, undefined]);
      assert.equal((await read(`/forums/${forumId}/topics`)).items[0].likeCount, likes);
    }),
    { seed: 26, numRuns: 8 },
  );
});
