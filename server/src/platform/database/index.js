import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { startEmbeddedEngine, startMemoryEngine } from "./embedded.js";
import { createPool } from "./pool.js";
import { connectServerEngine } from "./server.js";

function startEngine({ databaseUrl, dataDir, inMemory }) {
  if (databaseUrl) return connectServerEngine(databaseUrl);
  return inMemory ? startMemoryEngine() : startEmbeddedEngine(dataDir);
}

/** The only place that knows which engine runs. Both are driven by `pg`, so they answer alike. */
export async function openDatabase(settings, log) {
  const engine = await startEngine(settings);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(engine.poolOptions, log) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return {
    db,
    peers: engine.peers,
    tidy: () => engine.tidy(db),
    async close() {
      await db.destroy();
      await engine.close();
    },
  };
}
