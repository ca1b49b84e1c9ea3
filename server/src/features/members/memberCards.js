import { paths } from "#contract";
import { isAnyOf } from "#platform/database/sql.js";
import { authorColumns, toAuthor } from "./authors.js";

export function toMemberCard({ author: columns, ...row }) {
  const author = toAuthor(columns);
  return {
    type: "member",
    ...author,
    title: author.displayName,
    excerpt: `@${author.username}`,
    targetPath: paths.member(author.id),
    ...row,
  };
}

export const selectMembers = (site) =>
  site.db
    .selectFrom("users")
    .select([authorColumns("users"), "role", "followerCount", "createdAt"]);

export const memberType = {
  type: "member",
  follow: { target: "user", table: "users" },
  async inspect(site, id) {
    const row = await site.db
      .selectFrom("users")
      .select(authorColumns("users"))
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return null;
    const { displayName, username, avatarUrl } = toAuthor(row.author);
    const title = username ? `${displayName} (@${username})` : displayName;
    return {
      authorId: id,
      copy: { title, body: "", imageUrl: avatarUrl, postId: null, targetPath: paths.member(id) },
    };
  },
  async loadCards(site, ids) {
    const rows = await selectMembers(site)
      .where(isAnyOf("id", ids))
      .where("username", "is not", null)
      .execute();
    return rows.map(toMemberCard);
  },
};
