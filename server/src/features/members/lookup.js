import { sql } from "kysely";
import { isAnyOf } from "#platform/database/sql.js";
import { selectMembers, toMemberCard } from "./memberCards.js";

const MAX_SUGGESTIONS = 8;

const foldedUsername = sql`lower(username collate "C")`;

/** `{ id, username }` for each of these lower-case usernames that exists. */
export const findByUsernames = (site, usernames) =>
  site.db
    .selectFrom("users")
    .select(["id", "username"])
    .where(sql`${foldedUsername} = any(${usernames})`)
    .orderBy("id")
    .execute();

/** Members whose usernames begin with `start`: first those in `likelyIds`, in that order, then anyone. */
export async function suggestMembers(site, viewer, { start, likelyIds }) {
  const prefix = start.toLowerCase();
  // A tilde sorts after every character that a username can hold.
  const matching = selectMembers(site)
    .where(sql`${foldedUsername} between ${prefix} and ${`${prefix}~`}`)
    .where(sql`id <> all(${[viewer.id, ...viewer.blockedIds]})`)
    .limit(sql.lit(MAX_SUGGESTIONS));

  const likely = await matching
    .where(isAnyOf("id", likelyIds))
    .orderBy(sql`array_position(${likelyIds}, id)`)
    .execute();
  const others = prefix
    ? await matching
        .where(sql`id <> all(${likelyIds})`)
        .orderBy(foldedUsername)
        .execute()
    : [];
  return [...likely, ...others].slice(0, MAX_SUGGESTIONS).map(toMemberCard);
}
