import askPassword from "@inquirer/password";
import { schemas } from "#contract";
import {
  claimUsername,
  createUser,
  endAllSessions,
  findCredentials,
  forgiveWrongPasswords,
  hashPassword,
  setRole,
  updateUser,
} from "#features/accounts";
import { OperatorError } from "#platform/errors.js";
import { withSite } from "./withSite.js";

const { email: emailRule, password: passwordRule } = schemas.signUpInput.shape;

function checked(rule, value) {
  const { data, error } = rule.safeParse(value);
  if (error) throw new OperatorError(error.issues[0].message);
  return data;
}

async function readPasswordHash() {
  if (!process.env.CHARCHA_PASSWORD && !process.stdin.isTTY) {
    throw new OperatorError(
      "Set CHARCHA_PASSWORD, or run this in a terminal to be asked for the password.",
    );
  }
  const password = process.env.CHARCHA_PASSWORD || (await askPassword({ message: "Password:" }));
  return hashPassword(checked(passwordRule, password));
}

const changeAccount = (email, change) =>
  withSite((site) =>
    site.write(async (tx) => {
      const account = await findCredentials(tx, email);
      if (!account) throw new OperatorError(`No account has the address ${email}.`);
      await change(tx, account.id);
    }),
  );

export async function addUser({ role, ...given }) {
  const email = checked(emailRule, given.email);
  const username = checked(schemas.username, given.username);
  const passwordHash = await readPasswordHash();
  await withSite((site) =>
    site.write(async (tx) => {
      const id = await createUser(tx, { email, passwordHash, role });
      await claimUsername(tx, { id, role }, username);
    }),
  );
  console.log(`Added ${username} (${email}) as ${role}.`);
}

export async function changeRole({ role, ...given }) {
  const email = checked(emailRule, given.email);
  await changeAccount(email, (tx, id) => setRole(tx, id, role));
  console.log(`${email} now has the role ${role}.`);
}

export async function resetPassword(given) {
  const email = checked(emailRule, given.email);
  const passwordHash = await readPasswordHash();
  await changeAccount(email, async (tx, id) => {
    await updateUser(tx, id, { passwordHash });
    await endAllSessions(tx, id);
    await forgiveWrongPasswords(tx, email);
  });
  console.log(`Changed the password of ${email}, and signed it out everywhere.`);
}
