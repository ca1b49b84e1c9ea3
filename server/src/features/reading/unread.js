import { sql } from "kysely";
import { MAX_UNREAD } from "#contract";

/**
 * How many posts of the `topics` row in hand the viewer has not read. In a topic that they have opened,
 * those after their position. In any other, all, provided that it has stirred since they joined and since
 * they last marked its forum read. Removed posts never count.
 */
export const unreadPosts = (viewer) => sql`coalesce(
  (select case when position >= topics.last_position then 0 else topics.last_position - position - (
     select count(*)::int from posts where topic_id = topics.id and hidden and posts.position > topic_reads.position
   ) end from topic_reads where user_id = ${viewer.id} and topic_id = topics.id),
  case when topics.last_post_at > coalesce(
    (select read_at from forum_reads where user_id = ${viewer.id} and forum_id = topics.forum_id),
    ${viewer.createdAt}
  ) then topics.post_count else 0 end)`;

const unreadCount = (type, select) => ({
  name: "unreadCount",
  unset: 0,
  appliesTo: (itemType) => itemType.type === type,
  select,
});

export const unreadMarks = [
  unreadCount(
    "topic",
    (viewer, ids) =>
      sql`select id, ${unreadPosts(viewer)} as value from topics where id = any(${ids})`,
  ),

  // Only followed forums, and only their latest topics, so that the cost does not grow with the site.
  unreadCount(
    "forum",
    (viewer, ids) => sql`
      select target_id as id, (
        select count(*)::int from (
          select * from topics where forum_id = follows.target_id and not hidden
          order by pinned desc, last_post_at desc limit ${sql.lit(MAX_UNREAD)}
        ) topics where ${unreadPosts(viewer)} > 0 and author_id <> all(${viewer.blockedIds})
      ) as value
      from follows where user_id = ${viewer.id} and target_type = 'forum' and target_id = any(${ids})`,
  ),
];
