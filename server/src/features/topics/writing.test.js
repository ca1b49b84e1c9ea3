import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MESSAGES } from "#contract";
import { DAY } from "#platform/clock.js";
import { communityOf, idsOf, outcomeOf, TEST_PASSWORD } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";

const { site, app, stop } = await startTestSite();
after(stop);
const { guest, person, picture, topic, reply } = communityOf({ site, app });
const moderator = await person({ role: "moderator" });

const read = async (path, client = guest) => (await client.get(path)).body;

test("only its author edits or deletes a post, and moderators see the earlier text", async () => {
  const [by, other] = [await person(), await person()];
  const thread = await topic({ by });
  const path = `/posts/${(await reply({ by, topicId: thread.id, body: "<p>First</p>" })).id}`;
  const retitle = (fan) => fan.patch(`/topics/${thread.id}`, { title: "A better title" });
  for (const request of [other.patch(path, { body: "Mine" }), other.delete(path), retitle(other)])
    assert.equal(await outcomeOf(request), "403 forbidden");

  assert.equal((await retitle(by)).body.title, "A better title");
  assert.ok((await by.patch(path, { body: "<p>Second</p>" })).body.editedAt);
  assert.equal((await read(`/moderation${path}`, moderator)).revisions[0].body, "<p>First</p>");
  await by.delete(path);
  assert.doesNotMatch(JSON.stringify(await read(`/moderation${path}`, moderator)), /First|Second/);
  assert.equal(await outcomeOf(moderator.delete(`${path}/hidden`)), "409 conflict");
});

for (const [kind, body, spoiler] of [
  ["a spoiler", "So [spoiler]Mira dies[/spoiler]", false],
  ["a topic flagged as a spoiler", "So Mira dies", true],
]) {
  test(`the words of ${kind} reach no preview`, async () => {
    const [by, fan] = [await person(), await person()];
    const { id, forumId, title } = await topic({ by, spoiler, body: `${body} @${fan.username}` });
    await reply({ by, topicId: id, body });
    await fan.put(`/follows/forum/${forumId}`);
    const ofMember = ["topics", "replies"].map((list) => `/members/${by.id}/${list}`);
    for (const path of [
      "/feed",
      "/highlights",
      "/notifications",
      `/topics/${id}`,
      `/forums/${forumId}/topics`,
      ...ofMember,
    ]) {
      const answer = JSON.stringify(await read(path, fan));
      assert.deepEqual([answer.includes(title), answer.includes("Mira")], [true, false], path);
    }
  });
}

test("a first day's post holds three mentions and one picture", async () => {
  const [by, { id: topicId }] = [await person(), await topic()];
  const fans = await Promise.all(Array.from({ length: 4 }, () => person()));
  const mentions = fans.map(({ username }) => `@${username} `);
  const pictures = [await picture(by), await picture(by)].map(({ url }) => `<img src="${url}">`);
  const send = (parts) => reply({ by, topicId, body: parts.join("") });
  for (const parts of [mentions, pictures]) await assert.rejects(send(parts), /too_new/);
  await send([...mentions.slice(1), pictures[0]]);
  site.clock.advance(DAY);
  assert.equal((await send([...mentions, ...pictures])).mentions.length, 4);
});

test("on a first day, edits cannot keep swapping a post's mentions", async () => {
  const by = await person();
  const { id } = await reply({ by, topicId: (await topic()).id });
  const mentionAnother = async () =>
    outcomeOf(by.patch(`/posts/${id}`, { body: `@${(await person()).username}` }));
  for (const outcome of ["200", "200", "200", "429 rate_limited"])
    assert.equal(await mentionAnother(), outcome);
});

test("mention suggestions put the topic's writers first, and leave out the blocked", async () => {
  const [fan, first, writer, blocked] = await Promise.all(
    ["reader", "zo_a", "zo_b", "zo_c"].map((username) => person({ username })),
  );
  const { id } = await topic({ by: writer });
  await fan.put(`/blocks/${blocked.id}`);
  assert.deepEqual(idsOf(await read(`/mentions?q=ZO&topicId=${id}`, fan)), [writer.id, first.id]);
});

test("posts carry a member's new name, which must be visible", async () => {
  const by = await person();
  const { id } = await topic({ by });
  const shownName = async () => (await read(`/topics/${id}/posts`)).items[0].author.displayName;
  assert.equal(
    await outcomeOf(by.patch("/me", { displayName: "\u3164".repeat(3) })),
    "400 invalid",
  );
  assert.equal(await shownName(), by.username);
  await by.patch("/me", { displayName: "सुनीता जी" });
  assert.equal(await shownName(), "सुनीता जी");
});

test("a deleted account's posts stay, and its name and address do not", async () => {
  const by = await person({ username: "leaving" });
  const { id } = await topic({ by });
  assert.equal(await outcomeOf(by.delete("/me", { password: "a wrong guess" })), "403 forbidden");
  await by.delete("/me", { password: TEST_PASSWORD });
  assert.equal((await read(`/topics/${id}`)).author.displayName, MESSAGES.deletedMember);
  assert.equal(await outcomeOf(guest.get(`/members/${by.id}/topics`)), "404 not_found");
  for (const table of ["users", "rateLimits"])
    assert.doesNotMatch(
      JSON.stringify(await site.db.selectFrom(table).selectAll().execute()),
      /leaving/,
    );
});
