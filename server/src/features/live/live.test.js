import assert from "node:assert/strict";
import { after, test } from "node:test";
import { SOCKET_SIGNED_OUT } from "#contract";
import { startSession } from "#features/accounts";
import { DAY } from "#platform/clock.js";
import { createLog } from "#platform/log.js";
import { communityOf, TEST_PASSWORD } from "#testing/community.js";
import { openSocket } from "#testing/sockets.js";
import { startTestSite } from "#testing/testSite.js";
import { hubOf } from "./hub.js";

const logged = [];
const log = createLog("debug", { write: (line) => logged.push(line) });
const { site, app, stop } = await startTestSite({ log });
const { person, topic, reply } = communityOf({ site, app });
let stopping;
after(() => stopping ?? stop());

test("a socket hears of every new post, until it names the topics that it has open", async () => {
  const [open, other] = [await topic(), await topic()];
  const socket = await openSocket(app);
  const first = await reply({ topicId: other.id });
  assert.deepEqual(await socket.next("post.new"), {
    type: "post.new",
    topicId: other.id,
    postId: first.id,
    position: 2,
  });

  await socket.view(open.id);
  await reply({ topicId: other.id });
  const wanted = await reply({ topicId: open.id });
  assert.equal((await socket.next("post.new")).postId, wanted.id);
});

test("a notification reaches its member's socket, and nobody else's", async () => {
  const [by, bystander] = [await person(), await person()];
  const { id } = await topic({ by });
  const [own, other] = [await openSocket(app, by.token), await openSocket(app, bystander.token)];
  const post = await reply({ topicId: id });
  const { notification } = await own.next("notification.new");
  assert.equal(notification.targetPath, `/topic/${id}?post=${post.id}`);
  await other.view();
  assert.deepEqual(
    other.messages.map(({ type }) => type),
    ["post.new"],
  );
});

test("signing out ends that sign-in's socket, and deleting the account ends the rest", async () => {
  const fan = await person();
  const [phone, laptop] = [
    await openSocket(app, fan.token),
    await openSocket(app, await startSession(site, fan.id)),
  ];
  await fan.post("/auth/logout");
  assert.equal(await phone.closeCode, SOCKET_SIGNED_OUT);
  await assert.rejects(openSocket(app, fan.token), /401/);
  await laptop.view();

  const authorization = `Bearer ${await startSession(site, fan.id)}`;
  await fan.delete("/me", { password: TEST_PASSWORD }, { authorization });
  assert.equal(await laptop.closeCode, SOCKET_SIGNED_OUT);
});

test("a message that is not ours closes the socket", async () => {
  const closeCodes = {
    "not json": 1008,
    null: 1008,
    '{"type":"view","topicIds":["x"]}': 1008,
    ["x".repeat(2000)]: 1009,
  };
  for (const [message, code] of Object.entries(closeCodes)) {
    const socket = await openSocket(app);
    socket.send(message);
    assert.equal(await socket.closeCode, code);
  }
});

test("a socket's token is never logged, even at a wrong address", async () => {
  const { token } = await person();
  await (await openSocket(app, token)).view();
  await (
    await openSocket(app, token, "/api/health")
  ).closeCode;
  await assert.rejects(openSocket(app, `${token}x`), /401/);
  assert.match(logged.join(), /\/api\/ws/);
  assert.ok(!logged.join().includes(token));
});

test("a socket ends when its sign-in expires, while a guest's gets a sign of life", async () => {
  const [member, guest] = [await openSocket(app, (await person()).token), await openSocket(app)];
  await member.view();
  site.clock.advance(91 * DAY);
  await hubOf(site).beat();
  assert.equal(await member.closeCode, SOCKET_SIGNED_OUT);
  await guest.next("beat");
});

test("the server stops with sockets open, and closes them properly", async () => {
  const socket = await openSocket(app);
  await (stopping = stop());
  assert.ok([1000, 1001, 1005].includes(await socket.closeCode));
});
