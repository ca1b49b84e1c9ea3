import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql } from "kysely";
import { OperatorError } from "../errors.js";

const FOLDER = new URL("../../../migrations/", import.meta.url);

const provider = {
  async getMigrations() {
    const entries = (await readdir(FOLDER)).map((file) => [
      file.replace(/\.sql$/, ""),
      { up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), "utf8")).execute(db) },
    ]);
    return Object.fromEntries(entries);
  },
};

/** Applies the pending migrations in one transaction, and says whether the database was empty. */
export async function migrate(db) {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider });
  const { error, results } = await migrator.migrateToLatest();
  const unknown = /previously executed migration (\S+) is missing/.exec(error?.message)?.[1];
  if (unknown) {
    throw new OperatorError(
      `This database belongs to a newer release, which added ${unknown}. Nothing was changed. Upgrade Charcha to open it.`,
    );
  }
  if (error) {
    throw new OperatorError(
      `The database was left unchanged, as it could not be migrated: ${error.message}`,
    );
  }
  return { wasEmpty: results.length === (await migrator.getMigrations()).length };
}
