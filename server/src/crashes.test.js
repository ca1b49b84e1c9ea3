import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readSettings } from "#platform/settings.js";
import { startServe } from "#testing/charchaProcess.js";
import { communityOf } from "#testing/community.js";
import { signInCrowd } from "#testing/crowd.js";
import { createDataDir } from "#testing/databases.js";
import { POSTGRES_URL, startTestSite } from "#testing/testSite.js";

const KILLS = 20;
const WRITERS = 8;
const TOPICS = 3;

async function prepareSite(env) {
  const testSite = await startTestSite({ storage: { settings: readSettings(env) } });
  const { topic } = communityOf(testSite);
  const topicIds = [];
  while (topicIds.length < TOPICS) topicIds.push((await topic()).id);
  const tokens = await signInCrowd(testSite.site, 2000);
  await testSite.stop();
  return { topicIds, tokens };
}

/** Replies from several members at once, and kills the server amid them after `count` answers. */
async function writeUntilKilled(server, count, nextReply) {
  const acknowledged = [];
  const unanswered = [];
  async function write() {
    for (;;) {
      const request = nextReply();
      const answer = await server.call(request).catch(() => null);
      if (!answer) return unanswered.push(request);
      assert.equal(answer.status, 201);
      if (acknowledged.push(answer.body) === count) server.stop("SIGKILL");
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, write)).finally(() => server.stop("SIGKILL"));
  assert.ok(acknowledged.length >= count);
  return { acknowledged, unanswered };
}

async function readThread(server, topicId, page = 1) {
  const { body } = await server.call({ path: `/topics/${topicId}/posts?page=${page}` });
  if (page === body.pageCount) return body.items;
  return [...body.items, ...(await readThread(server, topicId, page + 1))];
}

const skip = !POSTGRES_URL && "slow, so it runs under npm run test:postgres";

describe("the embedded database on disk", { skip }, () => {
  test(`${KILLS} kill -9s under write load lose no acknowledged post, and double none`, async (t) => {
    const env = { DATA_DIR: await createDataDir(), LOG_LEVEL: "error" };
    const { topicIds, tokens } = await prepareSite(env);
    const nextReply = () => ({
      method: "POST",
      path: `/topics/${topicIds[tokens.length % TOPICS]}/posts`,
      body: { body: `<p>Reply ${tokens.length}</p>` },
      headers: { "idempotency-key": `reply-${tokens.length}` },
      token: tokens.pop(),
    });

    const acknowledged = [];
    const unanswered = [];
    for (let kill = 0; kill < KILLS; kill += 1) {
      const round = await writeUntilKilled(await startServe(env), 10 + 3 * kill, nextReply);
      acknowledged.push(...round.acknowledged);
      unanswered.push(...round.unanswered);
    }

    const server = await startServe(env);
    t.after(() => server.stop());
    // As the app would: some of these had committed, and some had not.
    for (const request of unanswered) acknowledged.push((await server.call(request)).body);

    for (const topicId of topicIds) {
      const [, ...replies] = await readThread(server, topicId);
      const expected = acknowledged
        .filter((post) => post.topicId === topicId)
        .sort((one, other) => one.position - other.position);
      assert.deepEqual(replies, expected);
      assert.equal(new Set(replies.map(({ body }) => body)).size, replies.length);
      assert.equal(replies.at(-1).position, replies.length + 1);
      const { body: topic } = await server.call({ path: `/topics/${topicId}` });
      assert.equal(topic.postCount, replies.length + 1);
    }
    assert.ok(acknowledged.every(({ topicId }) => topicIds.includes(topicId)));
  });
});
