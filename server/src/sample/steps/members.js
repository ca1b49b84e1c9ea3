import { randomBytes } from "node:crypto";
import { schemas } from "#contract";
import { claimUsername, createUser, editProfile, hashPassword, loadUser } from "#features/accounts";
import { MEMBERS, SIGN_INS } from "../content/members.js";
import { FOUNDING } from "./ages.js";

async function join(tx, world, { username, displayName, role = "member" }) {
  // An account with no password cannot be signed into.
  let credentials = { email: `${username}@sample.invalid` };
  if (SIGN_INS[role] === username) {
    const { email, password } = schemas.signUpInput.parse({
      email: `${role}@example.com`,
      password: randomBytes(8).toString("hex"),
    });
    credentials = { email, passwordHash: await hashPassword(password) };
    world.signIns.push({ role, email, password });
  }
  const id = await createUser(tx, { ...credentials, role });
  await claimUsername(tx, { id, role }, schemas.username.parse(username));
  if (displayName) await editProfile(tx, { id, role }, schemas.profileInput.parse({ displayName }));
  world.members.set(username, await loadUser(tx, id));
}

export const memberSteps = (world) =>
  MEMBERS.map((member) => ({ minutesAgo: FOUNDING, run: (tx) => join(tx, world, member) }));
