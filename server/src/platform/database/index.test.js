// These run on either engine with the same expectations, which is what holds the two alike.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { openBareDatabase } from "#testing/databases.js";
import { createTestStorage, NEEDS_EMBEDDED } from "#testing/testSite.js";
import { OperatorError } from "../errors.js";
import { migrate } from "./migrate.js";
import { together } from "./queries.js";
import { isDuplicate } from "./sql.js";

const storage = await createTestStorage();
const { db, query, transaction, close } = await openBareDatabase(storage.settings);
after(() => close().then(storage.remove));

await query(`
  create table notes (id integer constraint notes_id primary key);
  insert into notes values (1);
  create table late (id integer unique deferrable initially deferred)`);

const valueOf = async (expression, on = db) =>
  (await sql`select ${expression} as value`.execute(on)).rows[0].value;

const assertInStep = async (number, on) =>
  assert.equal(await valueOf(sql`${number}::integer`, on), number);

const FAILURES = [
  { code: "42601", statement: sql`selec 1` },
  { code: "42P01", statement: sql`select from missing where id = ${1}` },
  { code: "22P02", statement: sql`select ${"one"}::integer` },
  { code: "22021", statement: sql`select ${"a\0b"}::text` },
  { code: "23505", statement: sql`insert into notes values (${1})` },
  { code: "22012", statement: sql`select 1 / (${500} - n) from generate_series(1, 500) n` },
];

test("values come back as the API sends them", async () => {
  const cases = [
    [sql`9007199254740993::bigint`, "9007199254740993"],
    [sql`${["1", "2"]}::bigint[]`, ["1", "2"]],
    [sql`${"2027-01-26"}::date`, "2027-01-26"],
    [sql`${"2027-01-26T20:00:00.123+05:30"}::timestamptz`, "2027-01-26T14:30:00.123Z"],
    [sql`${Buffer.from([0, 255])}::bytea`, Buffer.from([0, 255])],
    [sql`${0.1 + 0.2}::float8`, 0.1 + 0.2],
    [sql`${["धुरंधर", 'a "b", 🎬']}::text[]`, ["धुरंधर", 'a "b", 🎬']],
    [sql`${'{"snake_case": [true, null]}'}::jsonb`, { snake_case: [true, null] }],
  ];
  for (const [expression, value] of cases) assert.deepEqual(await valueOf(expression), value);
});

test("each query gets its own answer through thousands of errors", async () => {
  for (let round = 0; round < 600; round += 1) {
    await Promise.all(
      FAILURES.flatMap(({ code, statement }, index) => [
        assert.rejects(statement.execute(db), { code }),
        assertInStep(round * FAILURES.length + index),
      ]),
    );
  }
});

test("an error inside a transaction undoes all of it", async () => {
  for (const { code, statement } of FAILURES) {
    const work = transaction(async (tx) => {
      await sql`insert into notes values (${2})`.execute(tx);
      await assert.rejects(statement.execute(tx), { code });
      await assertInStep(1, tx);
    });
    await assert.rejects(work, { code: "25P02" });
    assert.deepEqual(await query("select id from notes"), [{ id: 1 }]);
  }
});

test("statements sent together fail as the first that failed, and none of them stands", async () => {
  for (const { code, statement } of FAILURES) {
    const insert = (tx, id) => sql`insert into notes values (${id})`.execute(tx);
    const work = transaction((tx) =>
      together([insert(tx, 2), statement.execute(tx), insert(tx, 3)]),
    );
    await assert.rejects(work, { code });
    assert.deepEqual(await query("select id from notes"), [{ id: 1 }]);
  }
});

test("a swallowed error still fails its transaction, which then takes no more statements", async () => {
  let ended;
  const work = transaction((tx) => FAILURES[0].statement.execute((ended = tx)).catch(() => {}));
  await assert.rejects(work, /had failed/);
  await assert.rejects(sql`insert into notes values (2)`.execute(ended), /has ended/);
});

test("statements of other requests neither see a transaction's rows nor go with its rollback", async () => {
  let reads;
  const work = transaction(async (tx) => {
    await sql`insert into notes values (2)`.execute(tx);
    reads = Promise.all([
      query("select id from notes where id = 2"),
      query("insert into notes values (3)"),
    ]);
    throw new Error("Changed my mind");
  });
  await assert.rejects(work, /Changed my mind/);
  assert.deepEqual((await reads)[0], []);
  assert.deepEqual(await query("delete from notes where id > 1 returning id"), [{ id: 3 }]);
});

test("a commit that fails is reported", async () => {
  const work = transaction((tx) => sql`insert into late values (1), (1)`.execute(tx));
  await assert.rejects(work, (error) => isDuplicate(error, "late_id_key"));
  assert.deepEqual(await query("select id from late"), []);
});

test("large values and results arrive whole, and an error after many rows is an error", async () => {
  const text = "चर्चा ".repeat(300_000);
  assert.equal(await valueOf(sql`${text}::text`), text);

  const countUpTo = (breaksAt) =>
    sql`select n, repeat('x', 100), 1 / (${breaksAt} - n) from generate_series(1, 50000) n`.execute(
      db,
    );
  await assert.rejects(countUpTo(49_999), { code: "22012" });
  const { rows } = await countUpTo(0);
  assert.equal(rows.length, 50_000);
  assert.ok(rows.every(({ n }, index) => n === index + 1));
});

test("a session holds no more memory for having answered more", NEEDS_EMBEDDED, async () => {
  const held = () =>
    valueOf(sql`(select sum(used_bytes)::integer from pg_backend_memory_contexts)`);
  async function work() {
    for (let round = 0; round < 300; round += 1) {
      await assertInStep(round);
      for (const { statement } of FAILURES) await assert.rejects(statement.execute(db));
    }
    return held();
  }
  await work();
  const before = await work();
  assert.ok((await work()) - before < 20_000);
});

test("migrations run once, and a newer release's database is refused", async () => {
  assert.deepEqual(await migrate(db), { wasEmpty: true });
  assert.deepEqual(await migrate(db), { wasEmpty: false });

  await query("insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')");
  await assert.rejects(
    migrate(db),
    (error) => error instanceof OperatorError && /newer release.*999-future/.test(error.message),
  );
});
