import { once } from "node:events";
import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import { checkMajorVersion, lockDataFolder } from "./dataFolder.js";
import { tidyEmbeddedDatabase } from "./upkeep.js";
import { WorkerSocket } from "./WorkerSocket.js";

async function startWorker(folder) {
  const worker = new Worker(new URL("embeddedWorker.js", import.meta.url), {
    workerData: { folder },
    execArgv: [],
  });
  await once(worker, "message");
  return worker;
}

async function stopWorker(worker) {
  worker.postMessage("close");
  await once(worker, "exit");
}

// Made beside its final place, so that a first start that is cut short leaves no broken database.
async function createDatabaseFolder(folder) {
  const unfinished = `${folder}.new`;
  await rm(unfinished, { recursive: true, force: true });
  await stopWorker(await startWorker(unfinished));
  await rename(unfinished, folder);
}

function engineOn(worker, unlock) {
  return {
    // One connection, kept for good: a second would share its session.
    poolOptions: {
      stream: () => new WorkerSocket(worker),
      user: "postgres",
      database: "postgres",
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
    },
    // No other process can hold this database, so there is nobody to tell or to hear.
    peers: { tell: async () => {}, listen: async () => {} },
    tidy: tidyEmbeddedDatabase,
    async close() {
      await stopWorker(worker);
      unlock?.();
    },
  };
}

export async function startEmbeddedEngine(dataDir) {
  const unlock = lockDataFolder(dataDir);
  try {
    const folder = join(dataDir, "database");
    if (!existsSync(folder)) await createDatabaseFolder(folder);
    checkMajorVersion(folder);
    return engineOn(await startWorker(folder), unlock);
  } catch (error) {
    unlock();
    throw error;
  }
}

export const startMemoryEngine = async () => engineOn(await startWorker(null));
