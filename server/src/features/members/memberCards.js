import { paths } from "#contract";
import { isAnyOf } from "#platform/database/sql.js";
import { authorColumns, toAuthor } from "./authors.js";

function toCard({ author: columns, ...row }) {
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

export const memberType = {
  type: "member",
  follow: { target: "user", table: "users" },
  async loadCards(site, ids) {
    const rows = await site.db
      .selectFrom("users")
      .select([authorColumns("users"), "role", "followerCount", "createdAt"])
      .where(isAnyOf("id", ids))
      .where("username", "is not", null)
      .execute();
    return rows.map(toCard);
  },
};
