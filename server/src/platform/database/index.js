import { startEmbeddedEngine, startMemoryEngine } from "./embedded.js";
import { createPool } from "./pool.js";
import { inTransaction, queriesOn } from "./queries.js";
import { connectServerEngine } from "./server.js";
import { shareTurns } from "./sharedTurns.js";

function startEngine({ databaseUrl, dataDir, inMemory }) {
  if (databaseUrl) return connectServerEngine(databaseUrl);
  return inMemory ? startMemoryEngine() : startEmbeddedEngine(dataDir);
}

/** The only place that knows which engine runs. Both are driven by `pg`, so they answer alike. */
export async function openDatabase(settings, log) {
  const engine = await startEngine(settings);
  const pool = createPool(engine.poolOptions, log);
  const turns =
    engine.poolOptions.max === 1 ? shareTurns(pool) : { ...pool, connectAlone: pool.connect };
  const db = queriesOn(turns);

  return {
    db,
    /** The only way to a transaction: Kysely's own would let other requests' statements into it. */
    transaction: (work) => inTransaction(turns.connectAlone, work),
    peers: engine.peers,
    tidy: () => engine.tidy(db),
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
