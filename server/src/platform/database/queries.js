import { CamelCasePlugin, Kysely, PostgresDialect, PostgresQueryCompiler } from "kysely";

// Names are camelCase in code and snake_case in the database. The plugin would copy each query's whole
// tree to rename them, so it is given only the rows, and the compiler renames as it writes.
const casing = new CamelCasePlugin({ maintainNestedObjectKeys: true });
const CAMEL_CASE_ROWS = {
  transformQuery: ({ node }) => node,
  transformResult: (args) => casing.transformResult(args),
};

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(casing.snakeCase(name));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

export const queriesOn = (pool) =>
  new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [CAMEL_CASE_ROWS] });

/**
 * Runs `work(db)` in a transaction. Unlike Kysely's own, it sends a statement without waiting for the one
 * before, so statements that are started together share one round trip.
 */
export async function inTransaction(connect, work) {
  const client = await connect();
  let isOpen = true;
  const connection = {
    query: (text, values) =>
      isOpen ? client.query(text, values) : Promise.reject(new Error("This transaction has ended")),
    release() {},
  };

  try {
    const [, result] = await together([
      client.query("begin"),
      work(queriesOn({ connect: async () => connection })),
    ]);
    isOpen = false;
    // After an error that `work` swallowed, COMMIT rolls back and says so only in its tag.
    if ((await client.query("commit")).command !== "COMMIT")
      throw new Error("The transaction had failed");
    return result;
  } catch (error) {
    isOpen = false;
    // This fails only on a lost connection, whose transaction has gone with it.
    await client.query("rollback").catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}

/** Like Promise.all, but it lets every step end, and fails as the earliest in the list that failed. */
export async function together(steps) {
  const outcomes = await Promise.allSettled(steps);
  const failure = outcomes.find(({ status }) => status === "rejected");
  if (failure) throw failure.reason;
  return outcomes.map(({ value }) => value);
}
