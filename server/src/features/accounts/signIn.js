import { verify } from "@node-rs/argon2";
import { HOUR, MINUTE } from "#platform/clock.js";
import { Refusal } from "#platform/errors.js";
import { restoreTurns, takeTurn } from "#platform/rateLimits.js";
import { startSession } from "./sessions.js";
import { findCredentials, hashPassword, loadUser, normalizePassword } from "./users.js";

const ATTEMPTS_PER_ACCOUNT = {
  name: "sign-in",
  max: 10,
  window: 15 * MINUTE,
  message: "Too many wrong passwords for this account.",
};

// Loose, because Indian carriers put thousands of phones behind one address.
const ATTEMPTS_PER_ADDRESS = {
  name: "sign-in-address",
  max: 1000,
  window: HOUR,
  message: "Too many sign-ins from your network.",
};

export const SIGN_UPS_PER_ADDRESS = {
  name: "sign-up-address",
  max: 100,
  window: HOUR,
  message: "Too many new accounts from your network.",
};

/** Counts a sign-in or sign-up against its address, before any password is hashed for it. */
export const countAttempt = (site, address) => takeTurn(site, ATTEMPTS_PER_ADDRESS, address);

export const signedIn = async (site, userId) => ({
  token: await startSession(site, userId),
  user: await loadUser(site, userId),
});

export const forgiveWrongPasswords = (site, email) =>
  restoreTurns(site, ATTEMPTS_PER_ACCOUNT, email);

/** Returns the id of the user with this address and password, or a 401. */
export async function checkPassword(site, { email, password }) {
  await takeTurn(site, ATTEMPTS_PER_ACCOUNT, email);
  const account = await findCredentials(site, email);

  // An unknown address costs a hash too, so that the time taken does not give it away.
  const isRight = account?.passwordHash
    ? await verify(account.passwordHash, normalizePassword(password))
    : await hashPassword(password).then(() => false);
  if (!isRight)
    throw new Refusal("wrong_credentials", "That e-mail address and password don't match.");

  await forgiveWrongPasswords(site, email);
  return account.id;
}
