import { createHmac } from "node:crypto";
import { DAY } from "./clock.js";
import { keepExisting } from "./database/sql.js";
import { invalid, Refusal } from "./errors.js";

const MAX_KEY_LENGTH = 200;

// As long as a draft, which holds its key, is likely to wait for a retry.
const KEY_LIFETIME = 7 * DAY;

// Keyed by the client's own key, which is not stored, because a body can hold a password.
const digest = (key, value) =>
  createHmac("sha256", key).update(JSON.stringify(value)).digest("base64url");

/**
 * Runs `create(tx)`, which returns the new thing's id, at most once for the request's Idempotency-Key.
 * A repeat gets the first id back, and meets no rate limit since `create` does not run.
 */
export function createOnce(site, request, create) {
  const clientKey = request.headers["idempotency-key"];
  if (!clientKey) return site.write(create);
  if (clientKey.length > MAX_KEY_LENGTH) {
    throw invalid(`An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);
  }
  const key = digest(clientKey, [request.viewer?.id, request.url]);
  const fingerprint = digest(clientKey, request.body ?? null);

  return site.write(async (tx) => {
    // A repeat that overlaps the first waits here until that one commits or fails.
    const claimed = await tx.db
      .insertInto("idempotencyKeys")
      .values({ key, fingerprint, expiresAt: tx.clock.after(KEY_LIFETIME) })
      .onConflict(keepExisting)
      .returning("key")
      .executeTakeFirst();
    if (!claimed) return earlierId(tx, key, fingerprint);

    const createdId = await create(tx);
    await tx.db.updateTable("idempotencyKeys").set({ createdId }).where("key", "=", key).execute();
    return createdId;
  });
}

async function earlierId(tx, key, fingerprint) {
  const earlier = await tx.db
    .selectFrom("idempotencyKeys")
    .select(["fingerprint", "createdId"])
    .where("key", "=", key)
    .executeTakeFirstOrThrow();
  if (earlier.fingerprint !== fingerprint) {
    throw new Refusal(
      "already_sent",
      "An earlier version of this did reach us. Send again only if you want this one as well.",
    );
  }
  return earlier.createdId;
}

export const forgetExpiredKeys = (site) =>
  site.db.deleteFrom("idempotencyKeys").where("expiresAt", "<", site.clock.now()).execute();
