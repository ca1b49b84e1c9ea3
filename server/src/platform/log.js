import pino from "pino";

// The database's errors quote the values of a failed row, so only their cause is kept.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

// A socket's query holds its token, and the WebSocket plugin logs the address of one that goes astray.
const withoutQuery = (url) => url.split("?", 1)[0];

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError, path: withoutQuery } }, destination);
