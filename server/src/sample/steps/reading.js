import { listNotifications, markNotificationsRead } from "#features/notifications";
import { markRead } from "#features/reading";
import { SIGN_INS } from "../content/members.js";
import { minutesIn } from "./ages.js";

async function readEveryTopic(tx, member) {
  const topics = await tx.db.selectFrom("topics").select(["id", "lastPosition"]).execute();
  for (const { id, lastPosition } of topics) await markRead(tx, member.id, id, lastPosition);
}

async function readNotifications(tx, member) {
  const [newest] = (await listNotifications(tx, member)).items;
  await markNotificationsRead(tx, member, "<=", newest.id);
}

/** The member who signs in last caught up a while ago, so that only what came since is unread. */
export const readingSteps = ({ members }) =>
  [
    ["12 h", readEveryTopic],
    ["90 min", readNotifications],
  ].map(([age, read]) => ({
    minutesAgo: minutesIn(age),
    run: (tx) => read(tx, members.get(SIGN_INS.member)),
  }));
