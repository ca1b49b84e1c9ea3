import { fork } from "node:child_process";
import { EventEmitter, once } from "node:events";
import path from "node:path";

const SCRIPT = path.join(__dirname, "../../server/testing/standInProcess.js");

/** The stand-in server, one for each test file. Its methods are those of `startStandIn`, and all are async. */
export const standIn = {};

const answers = new EventEmitter();
let callCount = 0;
let child;
let exited;

async function ask(method, args) {
  const id = (callCount += 1);
  child.send({ id, method, args });
  const [{ result, failure }] = await once(answers, id);
  if (failure) throw new Error(failure);
  return result;
}

beforeAll(async () => {
  child = fork(SCRIPT, { execArgv: [] });
  exited = once(child, "exit");
  const [{ origin, methods }] = await Promise.race([once(child, "message"), exited]);
  if (!origin) throw new Error("The stand-in did not start");

  child.on("message", ({ id, ...answer }) => answers.emit(id, answer));
  for (const method of methods) standIn[method] = (...args) => ask(method, args);
  standIn.origin = origin;
  process.env.EXPO_PUBLIC_SERVER_URL = origin;
});

afterAll(async () => {
  child.disconnect();
  await exited;
});
