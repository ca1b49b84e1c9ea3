import { sql } from "kysely";
import { startSession } from "#features/accounts";

/** Adds many signed-in members at once, since each may post only every 10 seconds. Gives their tokens. */
export const signInCrowd = (site, size) =>
  site.write(async (tx) => {
    const { rows } = await sql`
      insert into users (email, username, created_at)
      select 'crowd' || n || '@example.com', 'crowd_' || n, ${tx.clock.now()}
      from generate_series(1, ${size}::int) n
      returning id`.execute(tx.db);
    const tokens = [];
    for (const { id } of rows) tokens.push(await startSession(tx, id));
    return tokens;
  });
