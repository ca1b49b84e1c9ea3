import { Duplex } from "node:stream";

export const isRunning = (worker) => worker.threadId !== -1;

/** Lets the `pg` driver talk to the embedded database's thread as it would to a server. */
export class WorkerSocket extends Duplex {
  #worker;
  #unsent = [];
  #receive = (bytes) => this.push(Buffer.from(bytes.buffer));
  #lose = () => this.destroy(new Error("The embedded database has stopped"));

  constructor(worker) {
    super();
    this.#worker = worker;
    // First in line, so that the query in hand fails even if another listener throws.
    worker.on("message", this.#receive).prependListener("exit", this.#lose);
  }

  connect() {
    process.nextTick(() => (isRunning(this.#worker) ? this.emit("connect") : this.#lose()));
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  _read() {}

  // Waking the thread costs more than most statements, so all that one turn of the event loop writes crosses together.
  _writev(writes, done) {
    if (this.#unsent.length === 0) setImmediate(this.#flush);
    this.#unsent.push(...writes.map(({ chunk }) => chunk));
    done();
  }

  // Copied out of Node's shared buffer pool, so that only these bytes cross the thread.
  #flush = () => this.#worker.postMessage(new Uint8Array(Buffer.concat(this.#unsent.splice(0))));

  _final(done) {
    done();
    this.destroy();
  }

  _destroy(error, done) {
    this.#worker.off("message", this.#receive).off("exit", this.#lose);
    done(error);
  }
}
