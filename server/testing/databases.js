import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { sql } from "kysely";
import { openDatabase } from "#platform/database/index.js";
import { createLog } from "#platform/log.js";
import { runNode } from "./charchaProcess.js";

/** An empty data folder, removed when the file's tests are over. */
export async function createDataDir() {
  const dataDir = await mkdtemp(join(tmpdir(), "charcha-test-"));
  after(() => rm(dataDir, { recursive: true, force: true }));
  return dataDir;
}

/** An open database with no tables of ours, and `query(text)`, which gives rows. */
export async function openBareDatabase(settings) {
  const database = await openDatabase(settings, createLog("silent"));
  return { ...database, query: async (text) => (await sql.raw(text).execute(database.db)).rows };
}

/** Runs `script` in another process, with the embedded database in `dataDir` open as `database`. */
export const runOnDatabase = (dataDir, script) =>
  runNode([
    "--input-type=module",
    "--eval",
    `const { openBareDatabase } = await import(${JSON.stringify(import.meta.url)});
     const database = await openBareDatabase(${JSON.stringify({ dataDir })});
     ${script}`,
  ]);
