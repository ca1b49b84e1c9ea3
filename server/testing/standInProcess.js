// The stand-in as a child process, for Jest, whose workers cannot hold the embedded database.
import { startStandIn } from "./standIn.js";

const { origin, stop, ...methods } = await startStandIn();

process.on("message", async ({ id, method, args }) => {
  try {
    process.send({ id, result: await methods[method](...args) });
  } catch (error) {
    process.send({ id, failure: error.message });
  }
});
process.once("disconnect", stop);
process.send({ origin, methods: Object.keys(methods) });
