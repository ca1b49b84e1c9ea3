// Beyond this, statements wait in the pool, where waiting too long is refused.
const MAX_AT_ONCE = 32;

/**
 * Lets lone statements share a pool's only connection, so that those of many requests reach the
 * database in one round trip. A transaction still has it alone, and later statements queue behind it.
 */
export function shareTurns(pool) {
  let current = null;

  async function connect() {
    if (!current || current.users >= MAX_AT_ONCE) current = { client: pool.connect(), users: 0 };
    const turn = current;
    turn.users += 1;
    const client = await turn.client.catch((error) => {
      if (current === turn) current = null;
      throw error;
    });

    return {
      query: (text, values) => client.query(text, values),
      release() {
        turn.users -= 1;
        if (turn.users > 0) return;
        if (current === turn) current = null;
        client.release();
      },
    };
  }

  function connectAlone() {
    current = null;
    return pool.connect();
  }

  return { connect, connectAlone };
}
