import { sql } from "kysely";
import { describeWait } from "#contract";
import { SECOND } from "./clock.js";
import { Refusal } from "./errors.js";

const keyOf = (limit, subject) => `${limit.name}:${subject}`;

/**
 * Uses up one of `subject`'s turns under `limit` ({ name, max, window, message }), or answers 429.
 * Turns are counted in the database, so they hold across processes, and a write that fails gives
 * its turn back.
 */
export async function takeTurn(site, limit, subject) {
  const isOver = sql`rate_limits.ends_at <= ${site.clock.now()}`;
  const { used, endsAt } = await site.db
    .insertInto("rateLimits")
    .values({ key: keyOf(limit, subject), used: 1, endsAt: site.clock.after(limit.window) })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        used: sql`case when ${isOver} then 1 else rate_limits.used + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else rate_limits.ends_at end`,
      }),
    )
    .returning(["used", "endsAt"])
    .executeTakeFirst();
  if (used <= limit.max) return;

  const retryAfter = Math.max(1, Math.ceil((Date.parse(endsAt) - site.clock.millis()) / SECOND));
  throw new Refusal("rate_limited", `${limit.message} Try again in ${describeWait(retryAfter)}.`, {
    retryAfter,
  });
}

export const restoreTurns = (site, limit, subject) =>
  site.db.deleteFrom("rateLimits").where("key", "=", keyOf(limit, subject)).execute();

export const forgetEndedLimits = (site) =>
  site.db.deleteFrom("rateLimits").where("endsAt", "<", site.clock.now()).execute();
