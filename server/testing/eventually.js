import { setTimeout } from "node:timers/promises";
import { SECOND } from "#platform/clock.js";

// Only so that a failing test ends.
const PATIENCE = 30 * SECOND;

/** Repeats `check` until it stops throwing, for what another process does in its own time. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(20);
    }
  }
}
