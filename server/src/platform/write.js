/**
 * Makes `site.write(work)`, which runs `work(tx)` in one transaction. `tx` stands in for the site, so
 * the same functions serve inside and outside one, and it adds:
 *
 *   tx.drop(...tags)      forgets cached answers: here before the write returns, and in other processes
 *   tx.emit(event, ids)   is heard on `site.events` in every process, once the write has committed
 */
export function createWriter(site, { database, deliver }) {
  return async function write(work) {
    const drops = new Set();
    const emitted = [];
    const messages = () => [...[...drops].map((drop) => ({ drop })), ...emitted];

    const result = await database.transaction(async (db) => {
      const tx = {
        ...site,
        db,
        write: (nested) => nested(tx),
        // A transaction must see its own rows, and must not share them before they commit.
        cached: (_entry, fill) => fill(),
        drop: (...tags) => tags.forEach((tag) => drops.add(tag)),
        emit: (event, ids) => emitted.push({ event, ids }),
      };
      const outcome = await work(tx);
      if (drops.size + emitted.length > 0) await database.peers.tell(db, messages());
      return outcome;
    });

    messages().forEach(deliver);
    return result;
  };
}
