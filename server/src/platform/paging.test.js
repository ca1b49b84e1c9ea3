import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { KEY, pageBy } from "./paging.js";

const SEEDED = { seed: 26, numRuns: 200 };
const KEYS = { pinned: KEY.flag, at: KEY.moment, "topics.id": KEY.id };

function queryOf(rows) {
  const query = { execute: async () => rows };
  return Object.assign(query, { orderBy: () => query, limit: () => query });
}

test("a cursor holds the keys of its page's last row, and is accepted back", async () => {
  const rows = fc.record({
    pinned: fc.boolean(),
    at: fc.integer({ min: 0, max: 4e12 }).map((millis) => new Date(millis).toISOString()),
    id: fc.bigInt({ min: 1n, max: 10n ** 17n }).map(String),
  });
  await fc.assert(
    fc.asyncProperty(rows, rows, async (last, next) => {
      const { nextCursor } = await pageBy(KEYS, undefined, 1).read(queryOf([last, next]));
      assert.deepEqual(JSON.parse(Buffer.from(nextCursor, "base64url")), [
        last.pinned,
        last.at,
        last.id,
      ]);
      assert.doesNotThrow(() => pageBy(KEYS, nextCursor));
    }),
    SEEDED,
  );
});

test("any other cursor is refused as bad input", () => {
  const encoded = fc.json().map((json) => Buffer.from(json).toString("base64url"));
  fc.assert(
    fc.property(fc.oneof(fc.string({ minLength: 1 }), encoded), (cursor) => {
      assert.throws(() => pageBy(KEYS, cursor), { code: "invalid", field: "cursor" });
    }),
    SEEDED,
  );
});
