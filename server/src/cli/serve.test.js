import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { Agent, request } from "node:http";
import { createServer } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { environmentOf, runCharcha, startServe } from "#testing/charchaProcess.js";
import { TEST_PASSWORD } from "#testing/community.js";
import { openBareDatabase } from "#testing/databases.js";
import { eventually } from "#testing/eventually.js";
import { createTestStorage, NEEDS_EMBEDDED } from "#testing/testSite.js";

const storage = await createTestStorage({ inMemory: false });
after(storage.remove);
const env = environmentOf(storage.settings);

async function serve(t) {
  const server = await startServe(env);
  t.after(() => server.stop());
  return server;
}

/** Holds a port of the loopback, and hangs up on whoever calls it. */
async function holdPort(t) {
  const holder = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  t.after(() => holder.close());
  await once(holder, "listening");
  return holder.address().port;
}

async function assertRefused(settings, cure) {
  const { code, stderr } = await runCharcha(["serve"], { ...env, PORT: "0", ...settings });
  assert.equal(code, 1);
  assert.match(stderr, cure);
  assert.doesNotMatch(stderr, /^\s+at |hush-hush/m);
}

test("serve migrates and answers, and adds no content and no account", async (t) => {
  const server = await serve(t);
  assert.deepEqual((await server.call({ path: "/health" })).body, { status: "ok" });
  await server.stop();

  const { query, close } = await openBareDatabase(storage.settings);
  t.after(close);
  const tables = await query("select relname from pg_stat_user_tables where relname !~ '^kysely'");
  assert.ok(tables.some(({ relname }) => relname === "users"));
  for (const { relname } of tables) assert.deepEqual(await query(`select * from ${relname}`), []);
});

test("SIGTERM lets a request in hand finish, and then ends cleanly", async (t) => {
  const server = await serve(t);
  const signUp = request(`${server.origin}/api/auth/signup`, {
    // Like a proxy, it never hangs up by itself.
    agent: new Agent({ keepAlive: true }),
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(signUp, "continue");

  const ended = server.stop("SIGTERM");
  await eventually(() => assert.rejects(server.call({ path: "/health" })));
  signUp.end(JSON.stringify({ email: "late@example.com", password: TEST_PASSWORD }));
  const [response] = await once(signUp, "response");
  const { token } = await json(response);
  assert.deepEqual(await ended, { code: 0, signal: null, stderr: "" });

  const { body } = await (await serve(t)).call({ path: "/me", token });
  assert.equal(body.email, "late@example.com");
});

test("a data folder in use is refused", NEEDS_EMBEDDED, async (t) => {
  await serve(t);
  await assertRefused({}, /Another Charcha process is using/);
});

test("bad settings name their cure, all at once", () =>
  assertRefused(
    { PORT: "eighty", DATABASE_URL: "mysql://fan:hush-hush@localhost/x", PUBLIC_URL: "fans" },
    /^PORT must be a whole number.*\nDATABASE_URL must look like.*\nPUBLIC_URL must look like/,
  ));

test("a port in use names its cure", async (t) =>
  assertRefused({ PORT: await holdPort(t) }, /EADDRINUSE.*Set another HOST or PORT/));

test("a database server that does not answer is named, without its password", async (t) =>
  assertRefused(
    { DATABASE_URL: `postgres://fan:hush-hush@127.0.0.1:${await holdPort(t)}/charcha` },
    /Could not connect to the server in DATABASE_URL/,
  ));

test("a data folder that cannot be made names its cure", async () => {
  const file = join(storage.settings.dataDir, "a-file");
  await writeFile(file, "");
  await assertRefused({ DATA_DIR: join(file, "data"), DATABASE_URL: "" }, /Set DATA_DIR to/);
});
