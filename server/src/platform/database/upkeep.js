import { sql } from "kysely";

/** Does what a PostgreSQL server's autovacuum and checkpointer would, by autovacuum's thresholds. */
export async function tidyEmbeddedDatabase(db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql`
    select stats.relname as name,
           n_dead_tup > 50 + 0.2 * greatest(reltuples, 0) as needs_vacuum,
           n_mod_since_analyze > 50 + 0.1 * greatest(reltuples, 0) as needs_analyze
    from pg_stat_user_tables stats join pg_class on pg_class.oid = stats.relid`.execute(db);

  // One table a statement, so that requests get the connection in between.
  for (const { name, needsVacuum, needsAnalyze } of rows) {
    if (needsVacuum) await sql`vacuum ${sql.id(name)}`.execute(db);
    if (needsAnalyze) await sql`analyze ${sql.id(name)}`.execute(db);
  }
  await sql`checkpoint`.execute(db);
}
