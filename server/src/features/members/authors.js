import { sql } from "kysely";
import { mediaPath, MESSAGES } from "#contract";

/** Dropped when any member's public face changes. Cached answers that show members carry it. */
export const MEMBERS_TAG = "members";

/** Selects what `toAuthor` needs from the users row known as `table`, under the name `as`. */
export function authorColumns(table, as = "author") {
  const user = sql.table(table);
  return sql`json_build_array(${user}.id::text, ${user}.username, ${user}.display_name, ${user}.avatar_id)`.as(
    as,
  );
}

export const toAuthor = ([id, username, displayName, avatarId]) => ({
  id,
  username,
  displayName: displayName ?? username ?? MESSAGES.newMember,
  avatarUrl: avatarId && mediaPath(avatarId, "thumb"),
});
