import { Duplex } from "node:stream";

/** Lets the `pg` driver talk to the embedded database's thread as it would to a server. */
export class WorkerSocket extends Duplex {
  #worker;
  #receive = (bytes) => this.push(Buffer.from(bytes.buffer));

  constructor(worker) {
    super();
    this.#worker = worker;
    worker.on("message", this.#receive);
  }

  connect() {
    process.nextTick(() => this.emit("connect"));
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  _read() {}

  _writev(writes, done) {
    // Copied out of Node's shared buffer pool, so that only these bytes cross the thread.
    this.#worker.postMessage(new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk))));
    done();
  }

  _final(done) {
    done();
    this.destroy();
  }

  _destroy(error, done) {
    this.#worker.off("message", this.#receive);
    done(error);
  }
}
