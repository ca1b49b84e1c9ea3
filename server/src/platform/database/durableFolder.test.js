import assert from "node:assert/strict";
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { after, mock, test } from "node:test";
import { PGlite } from "@electric-sql/pglite";
import { createDataDir, openBareDatabase } from "#testing/databases.js";
import { durableFolder } from "./durableFolder.js";

const syncedInodes = new Set();
const { fsyncSync } = fs;
mock.method(fs, "fsyncSync", (descriptor) => {
  fsyncSync(descriptor);
  syncedInodes.add(fs.fstatSync(descriptor).ino);
});
syncBuiltinESMExports();

const dataDir = await createDataDir();
const folder = join(dataDir, "database");
const isSynced = (path) => syncedInodes.has(fs.statSync(join(folder, path)).ino);

async function openInThisThread(t) {
  const pglite = await PGlite.create(durableFolder(folder));
  t.after(() => pglite.close());
  return async (text) => (await pglite.query(text)).rows[0];
}

after(() => mock.reset());

test("a new database is wholly on the disk before it is used", async () => {
  await (await openBareDatabase({ dataDir })).close();
  const paths = ["..", ".", "PG_VERSION", "base", "global/pg_control", "base/1/1259"];
  assert.deepEqual(paths.filter(isSynced), paths);
});

test("each commit syncs the write-ahead log before it is acknowledged", async (t) => {
  const query = await openInThisThread(t);
  await query("create table notes (body text)");

  for (const body of ["one", "two", "three"]) {
    await query("begin");
    await query(`insert into notes values ('${body}')`);
    const { log } = await query("select pg_walfile_name(pg_current_wal_insert_lsn()) as log");
    syncedInodes.clear();
    await query("commit");
    assert.ok(isSynced(`pg_wal/${log}`));
  }
});

test("a checkpoint syncs the tables, and the folders that PostgreSQL asks for", async (t) => {
  const query = await openInThisThread(t);
  await query("create table drafts as select 'Kya episode tha!' as body");
  const { path } = await query("select pg_relation_filepath('drafts') as path");
  syncedInodes.clear();
  await query("checkpoint");
  assert.ok(isSynced(path));
  assert.ok(isSynced("pg_xact"));
});
