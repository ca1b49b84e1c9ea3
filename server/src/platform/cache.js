import { LRUCache } from "lru-cache";
import { MINUTE } from "./clock.js";

const MAX_CHARACTERS = 16_000_000;
const ENTRY_OVERHEAD = 500;

/**
 * Holds answers that are the same for everyone. An entry names the tags it depends on, and a write
 * drops those tags. Entries are promises, so readers share one fill, and a drop discards a fill that
 * is still running. Callers must not change what they read.
 */
export function createCache() {
  const keysByTag = new Map();
  let isPaused = false;

  const entries = new LRUCache({
    maxSize: MAX_CHARACTERS,
    dispose({ tags }, key) {
      for (const tag of tags) {
        const keys = keysByTag.get(tag);
        keys?.delete(key);
        if (keys?.size === 0) keysByTag.delete(tag);
      }
    },
  });

  function store(key, entry, size) {
    entries.set(key, entry, { size: size + ENTRY_OVERHEAD, ttl: entry.ttl });
    for (const tag of entry.tags) keysByTag.set(tag, (keysByTag.get(tag) ?? new Set()).add(key));
  }

  return {
    read({ key, tags, ttl = 10 * MINUTE }, fill) {
      if (isPaused) return fill();
      const cached = entries.get(key);
      if (cached) return cached.value;

      const entry = { tags, ttl, value: fill() };
      const isCurrent = () => entries.peek(key) === entry;
      store(key, entry, 0);
      entry.value.then(
        (value) => isCurrent() && store(key, { ...entry }, JSON.stringify(value ?? null).length),
        () => isCurrent() && entries.delete(key),
      );
      return entry.value;
    },

    drop(tag) {
      for (const key of [...(keysByTag.get(tag) ?? [])]) entries.delete(key);
    },

    /** While other processes' writes cannot be heard, nothing cached can be trusted. */
    pause() {
      isPaused = true;
      entries.clear();
    },

    resume() {
      isPaused = false;
    },
  };
}
