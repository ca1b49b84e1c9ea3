import { sql } from "kysely";
import { hashToken } from "#features/accounts";
import { SECOND } from "#platform/clock.js";
import { isAnyOf } from "#platform/database/sql.js";
import { loadNotifications } from "./inbox.js";

const BATCH_SIZE = 50;
const RELAY_TIMEOUT = 10 * SECOND;
const FIRST_RETRY_SECONDS = 15;
const MAX_ATTEMPTS = 8;
const DEVICE_IS_GONE = 410;

/** Ties a phone to this sign-in. Whoever had the phone before loses it, with what was queued for them. */
export async function registerDevice(tx, viewer, token, { platform, deviceToken }) {
  const tokenHash = hashToken(token);
  await sql`delete from devices where (device_token = ${deviceToken}) <> (token_hash = ${tokenHash})
            and (device_token = ${deviceToken} or token_hash = ${tokenHash})`.execute(tx.db);
  await sql`insert into devices (device_token, platform, user_id, token_hash)
            values (${deviceToken}, ${platform}, ${viewer.id}, ${tokenHash}) on conflict do nothing`.execute(
    tx.db,
  );
  return { relayed: Boolean(tx.settings.pushRelayUrl) };
}

// The devices are held, or a sign-out at the same moment would fail the post that is being announced.
export async function queuePushes(tx, notificationIds) {
  if (!tx.settings.pushRelayUrl) return;
  await sql`
    insert into pushes (notification_id, device_token, due_at)
    select id, device_token, ${tx.clock.now()} from notifications join devices using (user_id)
    where id = any(${notificationIds}) for key share of devices`.execute(tx.db);
}

// Claiming a push books its retry, so one that fails, or whose process dies, comes round again.
async function claimDue(site) {
  const { rows } = await sql`
    update pushes set attempts = attempts + 1,
      due_at = ${site.clock.now()}::timestamptz + make_interval(secs => ${FIRST_RETRY_SECONDS} * 2 ^ attempts)
    from devices
    where devices.device_token = pushes.device_token and id in (
      select id from pushes where due_at <= ${site.clock.now()}
      order by due_at limit ${sql.lit(BATCH_SIZE)} for update skip locked)
    returning id, notification_id, attempts, platform, devices.device_token`.execute(site.db);
  return rows;
}

/** Returns whether the push is finished with. */
async function relay(site, { platform, deviceToken, attempts }, notification) {
  if (!notification || notification.read) return true;
  const { kind, title, targetPath } = notification;

  const response = await fetch(site.settings.pushRelayUrl, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ platform, deviceToken, kind, title, targetPath }),
    redirect: "error",
    signal: AbortSignal.timeout(RELAY_TIMEOUT),
  }).catch(() => null);
  await response?.body?.cancel();

  if (response?.ok) return true;
  if (response?.status === DEVICE_IS_GONE)
    await site.db.deleteFrom("devices").where("deviceToken", "=", deviceToken).execute();
  else site.log.warn({ status: response?.status, attempts }, "The push relay did not take a push");
  return attempts >= MAX_ATTEMPTS;
}

export async function sendDuePushes(site) {
  if (!site.settings.pushRelayUrl) return;
  for (let due = await claimDue(site); due.length > 0; due = await claimDue(site)) {
    const notifications = await loadNotifications(
      site,
      due.map(({ notificationId }) => notificationId),
    );
    const finished = await Promise.all(
      due.map((push) =>
        relay(
          site,
          push,
          notifications.find(({ id }) => id === push.notificationId),
        ),
      ),
    );
    const finishedIds = due.filter((_, place) => finished[place]).map(({ id }) => id);
    await site.db.deleteFrom("pushes").where(isAnyOf("id", finishedIds)).execute();
    // A relay that takes nothing is down, and the rest can wait for the next sweep.
    if (finishedIds.length === 0) return;
  }
}
