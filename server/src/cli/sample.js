import { loadSample } from "../sample/index.js";

/** Loads the sample community into an open site, and prints its sign-ins. */
export async function addSample(site) {
  console.log("Loading the sample community…");
  const signIns = await loadSample(site);
  console.log("\nSign in with any of these. The passwords are shown only this once.\n");
  for (const { role, email, password } of signIns) {
    console.log(`  ${role.padEnd(11)}${email.padEnd(24)}${password}`);
  }
  console.log();
}
