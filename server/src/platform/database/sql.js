import { sql } from "kysely";

/** `column` is one of `values`. Unlike IN, it is one statement for any number of them, or none. */
export const isAnyOf = (column, values) => sql`${sql.ref(column)} = any(${values})`;

/** The new value of a counter, for `set`. */
export const plus = (column, change) => sql`${sql.ref(column)} + ${change}`;

/** An `onConflict` clause for rows that may already be there. */
export const keepExisting = (conflict) => conflict.doNothing();

/** Whether `error` is the database refusing a second row under the unique `constraint`. */
export const isDuplicate = (error, constraint) =>
  error.code === "23505" && error.constraint === constraint;
