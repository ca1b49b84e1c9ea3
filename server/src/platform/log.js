import pino from "pino";

// The database's errors quote the values of a failed row, so only their cause is kept.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
