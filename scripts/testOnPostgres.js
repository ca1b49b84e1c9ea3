// Runs the server's tests on PostgreSQL: the server in TEST_DATABASE_URL, or else a throwaway one.
// Arguments go to `node --test`, with paths relative to server/.
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findPrograms() {
  const configured = spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim();
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((one, other) => other - one)
    .map((version) => join(DEBIAN_VERSIONS, version, "bin"));
  return [configured, ...debian].find((folder) => folder && existsSync(join(folder, "initdb")));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return null;
  const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function withCluster(programs, work) {
  const owner = clusterOwner();
  const [port, password] = [await findFreePort(), randomUUID()];
  const folder = mkdtempSync(join(tmpdir(), "charcha-postgres-"));
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ["--pgdata=data", ...args], { cwd: folder, ...owner });

  try {
    if (owner) chownSync(folder, owner.uid, owner.gid);
    writeFileSync(join(folder, "password"), password);
    const access = ["--username=postgres", "--pwfile=password", "--auth=scram-sha-256"];
    run("initdb", ...access, "--encoding=UTF8", "--no-locale", "--no-sync");
    const options = `-h 127.0.0.1 -p ${port} -k "" -F -c max_connections=300`;
    run("pg_ctl", "start", "--log=log", `--options=${options}`);
    return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
  } finally {
    if (existsSync(join(folder, "data", "postmaster.pid")))
      run("pg_ctl", "stop", "--mode=immediate");
    rmSync(folder, { recursive: true, force: true });
  }
}

// A signal ends the tests and not this process, which still has a cluster to remove.
const interruption = new AbortController();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => interruption.abort());

function runTests(url) {
  const tests = spawn(process.execPath, ["--test", ...process.argv.slice(2)], {
    cwd: new URL("../server", import.meta.url),
    env: { ...process.env, TEST_DATABASE_URL: url },
    stdio: "inherit",
    signal: interruption.signal,
  });
  return once(tests, "exit").then(
    ([code]) => code ?? 1,
    () => 1,
  );
}

function main() {
  if (process.env.TEST_DATABASE_URL) return runTests(process.env.TEST_DATABASE_URL);
  const programs = findPrograms();
  if (programs) return withCluster(programs, runTests);
  console.error(
    "PostgreSQL was not found. Install it (on Debian: apt-get install postgresql), or set " +
      "TEST_DATABASE_URL to a server on which the tests may create databases.",
  );
  return 1;
}

process.exitCode = await main();
