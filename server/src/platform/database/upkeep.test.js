import assert from "node:assert/strict";
import { test } from "node:test";
import { createDataDir, openBareDatabase, runOnDatabase } from "#testing/databases.js";

const dataDir = await createDataDir();

const fill = (table) =>
  `insert into ${table} select repeat('x', 100) from generate_series(1, 5000)`;

async function open(t) {
  const database = await openBareDatabase({ dataDir });
  t.after(database.close);
  const first = async (text) => (await database.query(text))[0];
  const stateOf = (table) =>
    first(`
      select pg_relation_size(relid)::int as bytes, reltuples as planned_rows,
             vacuum_count::int as vacuums, analyze_count::int as analyses,
             relallvisible = relpages as is_all_visible
      from pg_stat_user_tables join pg_class on oid = relid where relid = '${table}'::regclass`);
  return { ...database, first, stateOf };
}

test("a table that is rewritten again and again stops growing", async (t) => {
  const { query, tidy, stateOf } = await open(t);
  await query(`create table counters (body text); ${fill("counters")}`);
  const { bytes } = await stateOf("counters");
  for (let round = 0; round < 8; round += 1) {
    await query("update counters set body = body");
    await tidy();
  }
  assert.ok((await stateOf("counters")).bytes < 2.5 * bytes);
});

test("a table that only grows is vacuumed and analysed, and a quiet one is left alone", async (t) => {
  const { query, tidy, stateOf } = await open(t);
  await query(`create table notes (body text); ${fill("notes")}`);
  await tidy();
  await query(fill("notes"));
  await tidy();
  await tidy();
  const { plannedRows, vacuums, analyses, isAllVisible } = await stateOf("notes");
  assert.deepEqual([plannedRows, vacuums, analyses, isAllVisible], [10_000, 2, 2, true]);
});

test("upkeep makes a checkpoint, so that recovery has little to replay", async (t) => {
  const { query, first, tidy } = await open(t);
  await query(`create table drafts (body text); ${fill("drafts")}`);
  const { written } = await first("select pg_current_wal_insert_lsn() as written");
  await tidy();
  assert.deepEqual(
    await first(`select redo_lsn >= '${written}' as is_past from pg_control_checkpoint()`),
    { isPast: true },
  );
});

const ENDINGS = {
  restart: "await database.close()",
  crash: `process.kill(process.pid, "SIGKILL")`,
};

for (const [ending, script] of Object.entries(ENDINGS)) {
  test(`rows that died before a ${ending} are still cleared away`, async (t) => {
    const table = `before_${ending}`;
    const statements = `create table ${table} (body text); ${fill(table)}; delete from ${table}`;
    await runOnDatabase(dataDir, `await database.query(${JSON.stringify(statements)}); ${script}`);

    const { tidy, stateOf } = await open(t);
    assert.ok((await stateOf(table)).bytes > 0);
    await tidy();
    assert.equal((await stateOf(table)).bytes, 0);
  });
}
