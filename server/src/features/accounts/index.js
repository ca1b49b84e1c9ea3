import { EVERY_HOUR } from "#platform/sweeps.js";
import { routes } from "./routes.js";
import { forgetExpiredSessions } from "./sessions.js";

export const accounts = { routes, sweeps: [{ schedule: EVERY_HOUR, run: forgetExpiredSessions }] };

export { endAllSessions, identify, startSession } from "./sessions.js";
export { forgiveWrongPasswords } from "./signIn.js";
export {
  claimUsername,
  createUser,
  findCredentials,
  hashPassword,
  loadUser,
  setRole,
  suspendUser,
  updateUser,
} from "./users.js";
