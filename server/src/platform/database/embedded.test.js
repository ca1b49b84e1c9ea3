import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { createDataDir, openBareDatabase, runOnDatabase } from "#testing/databases.js";
import { OperatorError } from "../errors.js";

const dataDir = await createDataDir();
const folder = join(dataDir, "database");

async function queryOnce(text) {
  const database = await openBareDatabase({ dataDir });
  return database.query(text).finally(database.close);
}

test("a first start that was cut short is begun again", async () => {
  await mkdir(`${folder}.new`);
  await writeFile(join(`${folder}.new`, "PG_VERSION"), "");
  assert.deepEqual(await queryOnce("show fsync"), [{ fsync: "on" }]);
  assert.equal(existsSync(`${folder}.new`), false);
});

test("a second process is refused, and told why", async (t) => {
  const database = await openBareDatabase({ dataDir });
  t.after(database.close);
  const { code, stderr } = await runOnDatabase(dataDir, "await database.close();");
  assert.equal(code, 1);
  assert.match(stderr, /Another Charcha process is using .* Stop it first/);
});

test("after kill -9 the folder is free, and holds just what was committed", async () => {
  const { signal } = await runOnDatabase(
    dataDir,
    `await database.query("create table notes as select 'committed' as body");
     await database.query("begin; insert into notes values ('unfinished')");
     process.kill(process.pid, "SIGKILL");`,
  );
  assert.equal(signal, "SIGKILL");
  assert.deepEqual(await queryOnce("select body from notes"), [{ body: "committed" }]);
});

test("a database that loses its disk ends the process, and recovers at the next start", async () => {
  await queryOnce("create table drafts as select 'kept' as body");
  const control = join(folder, "global", "pg_control");
  const { code, stderr } = await runOnDatabase(
    dataDir,
    `const { renameSync } = await import("node:fs");
     renameSync(...${JSON.stringify([control, `${control}.away`])});
     await database.query("checkpoint").catch(() => database.query("select 1"));`,
  );
  assert.equal(code, 1);
  assert.match(stderr, /The embedded database has stopped/);

  await rename(`${control}.away`, control);
  assert.deepEqual(await queryOnce("select body from drafts"), [{ body: "kept" }]);
});

test("another major version's folder is refused, and left as it was", async () => {
  const versionFile = join(folder, "PG_VERSION");
  const ours = await readFile(versionFile);
  await writeFile(versionFile, "17\n");
  await assert.rejects(
    openBareDatabase({ dataDir }),
    (error) => error instanceof OperatorError && /written by PostgreSQL 17/.test(error.message),
  );
  assert.equal(await readFile(versionFile, "utf8"), "17\n");

  await writeFile(versionFile, ours);
  assert.deepEqual(await queryOnce("select 1 as one"), [{ one: 1 }]);
});
