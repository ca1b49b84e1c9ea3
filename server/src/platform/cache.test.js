import assert from "node:assert/strict";
import { test } from "node:test";
import { createCache } from "./cache.js";

const ENTRY = { key: "page", tags: ["topic", "members"] };
const read = (cache, value, entry = ENTRY) => cache.read(entry, async () => value);

test("readers share a fill until any of its tags is dropped", async () => {
  const cache = createCache();
  assert.deepEqual(await Promise.all([read(cache, 1), read(cache, 2)]), [1, 1]);
  cache.drop("other");
  assert.equal(await read(cache, 3), 1);
  cache.drop("members");
  assert.equal(await read(cache, 4), 4);
  cache.drop("topic");
  assert.equal(await read(cache, 5), 5);
});

test("a fill that began before a drop is discarded", async () => {
  const cache = createCache();
  let finish;
  const slow = cache.read(ENTRY, () => new Promise((resolve) => (finish = resolve)));
  cache.drop("topic");
  assert.equal(await read(cache, "fresh"), "fresh");
  finish("stale");
  await slow;
  assert.equal(await read(cache, "unused"), "fresh");
});

test("a failed fill is not kept", async () => {
  const cache = createCache();
  await assert.rejects(cache.read(ENTRY, () => Promise.reject(new Error("Down"))));
  assert.equal(await read(cache, "back"), "back");
});

test("a paused cache forgets everything and keeps nothing", async () => {
  const cache = createCache();
  await read(cache, 1);
  cache.pause();
  assert.equal(await read(cache, 2), 2);
  cache.resume();
  assert.equal(await read(cache, 3), 3);
});
