import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { DAY, HOUR } from "#platform/clock.js";
import { createLog } from "#platform/log.js";
import { communityOf } from "#testing/community.js";
import { startTestSite } from "#testing/testSite.js";
import { sendDuePushes } from "./push.js";

const { site, app, stop } = await startTestSite({ log: createLog("error") });
after(stop);
site.clock.stopAt("2027-01-26T10:00:00Z");
const { person, topic, reply } = communityOf({ site, app });
const [by, moderator] = [await person(), await person({ role: "moderator" })];
site.clock.advance(DAY);

const inboxOf = async (fan) => (await fan.get("/notifications")).body.items;
const kindsOf = (...fans) =>
  Promise.all(fans.map(async (fan) => (await inboxOf(fan)).map(({ kind }) => kind).join()));
const countOf = async (fan) => (await fan.get("/notifications/unread")).body.count;

test("a post tells each member once, and an edit only those whom it adds", async () => {
  const [ira, iraFan, dev] = await Promise.all(
    ["ira", "ira_fan", "dev"].map((username) => person({ username })),
  );
  const { id: topicId } = await topic({ by: ira });
  await ira.put(`/topics/${topicId}/watch`, { level: "watching" });
  const body = "<p>@ira @ira_fan. (@IRA) write to pr@dev.in</p>";
  const post = await reply({ by, topicId, body });
  assert.deepEqual(await kindsOf(ira, iraFan, dev), ["mention", "mention", ""]);

  await by.patch(`/posts/${post.id}`, { body: `${body}<p>@dev</p>` });
  await reply({ by: ira, topicId, quotePostId: post.id });
  assert.deepEqual(await kindsOf(ira, iraFan, dev, by), ["mention", "mention", "mention", "reply"]);
});

test("watchers are told, but not those who mute, block or have turned it off", async () => {
  const fans = await Promise.all(Array.from({ length: 4 }, () => person()));
  const [watcher, muter, blocker, quiet] = fans;
  const { id: topicId } = await topic({ by: muter });
  for (const fan of fans)
    await fan.put(`/topics/${topicId}/watch`, { level: fan === muter ? "muted" : "watching" });
  await blocker.put(`/blocks/${by.id}`);
  await quiet.patch("/me/settings", { notifyReplies: false, notifyMentions: false });
  await reply({
    by,
    topicId,
    body: [muter, blocker, quiet].map(({ username }) => `@${username}`).join(" "),
  });
  assert.deepEqual(
    (await blocker.get("/blocks")).body.items.map(({ id }) => id),
    [by.id],
  );
  await blocker.delete(`/blocks/${by.id}`);
  assert.deepEqual(await kindsOf(watcher, muter, blocker, quiet), ["reply", "", "", ""]);
});

test("a member marks only their own read, and a hidden post's notification goes", async () => {
  const fan = await person();
  const { id: topicId } = await topic({ by: fan });
  const posts = [
    await reply({ by, topicId }),
    await reply({ by, topicId }),
    await reply({ by, topicId, body: "call 5550123" }),
  ];
  const [newest, , oldest] = await inboxOf(fan);
  await by.put("/notifications/read", { upToId: newest.id });
  await fan.put(`/notifications/${oldest.id}/read`);
  assert.deepEqual([newest.excerpt, await countOf(fan)], ["call 5550123", 2]);

  await moderator.put(`/posts/${posts[2].id}/hidden`, { reason: "A phone number" });
  assert.doesNotMatch(JSON.stringify([await inboxOf(fan), await inboxOf(by)]), /5550123/);
  assert.equal(await countOf(fan), 1);
  await fan.put("/notifications/read", { upToId: newest.id });
  assert.equal(await countOf(fan), 0);
});

/** A member with a phone and a topic, and a relay that answers with `statuses` in turn, then 200. */
async function withRelay(t, ...statuses) {
  const received = [];
  const relay = createServer(async (request, response) => {
    received.push(await json(request));
    response.writeHead(statuses.shift() ?? 200, { connection: "close" }).end();
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  site.settings.pushRelayUrl = `http://127.0.0.1:${relay.address().port}/push`;
  t.after(() => relay.close());

  const fan = await person();
  const register = () => fan.put("/me/device", { platform: "ios", deviceToken: `phone-${fan.id}` });
  await register();
  const { id: topicId } = await topic({ by: fan, title: "Episode 412" });
  async function sweep() {
    site.clock.advance(HOUR);
    await sendDuePushes(site);
    return received.length;
  }
  return {
    fan,
    received,
    register,
    sweep,
    answer: () => reply({ by, topicId, body: "Mira dies" }),
  };
}

test("the relay gets a title and a path, never the text, and again until it takes them", async (t) => {
  const { fan, received, sweep, answer } = await withRelay(t, 500, 503);
  const post = await answer();
  assert.deepEqual([await sweep(), await sweep(), await sweep(), await sweep()], [1, 2, 3, 3]);
  assert.deepEqual(received[2], {
    platform: "ios",
    deviceToken: `phone-${fan.id}`,
    kind: "reply",
    title: `${by.username} replied in “Episode 412”`,
    targetPath: `/topic/${post.topicId}?post=${post.id}`,
  });
});

test("a device that the relay calls gone gets nothing more", async (t) => {
  const { sweep, answer } = await withRelay(t, 410);
  await answer();
  await sweep();
  await answer();
  assert.equal(await sweep(), 1);
});

for (const [change, request] of Object.entries({
  "signing out": (fan) => fan.post("/auth/logout"),
  "blocking its author": (fan) => fan.put(`/blocks/${by.id}`),
})) {
  test(`a waiting push is not sent after ${change}`, async (t) => {
    const { fan, sweep, answer } = await withRelay(t);
    await answer();
    await request(fan);
    assert.equal(await sweep(), 0);
  });
}

test("without a relay nothing is queued, and the phone is told so", async (t) => {
  const { register, answer } = await withRelay(t);
  site.settings.pushRelayUrl = undefined;
  await answer();
  assert.deepEqual((await register()).body, { relayed: false });
  assert.deepEqual(await site.db.selectFrom("pushes").selectAll().execute(), []);
});
