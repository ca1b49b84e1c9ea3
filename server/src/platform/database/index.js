import { startEmbeddedEngine, startMemoryEngine } from "./embedded.js";
import { createPool } from "./pool.js";
import { inTransaction, queriesOn } from "./queries.js";
import { connectServerEngine } from "./server.js";

function startEngine({ databaseUrl, dataDir, inMemory }) {
  if (databaseUrl) return connectServerEngine(databaseUrl);
  return inMemory ? startMemoryEngine() : startEmbeddedEngine(dataDir);
}

/** The only place that knows which engine runs. Both are driven by `pg`, so they answer alike. */
export async function openDatabase(settings, log) {
  const engine = await startEngine(settings);
  const pool = createPool(engine.poolOptions, log);
  const db = queriesOn(pool);

  return {
    db,
    transaction: (work) => inTransaction(pool, work),
    peers: engine.peers,
    tidy: () => engine.tidy(db),
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
