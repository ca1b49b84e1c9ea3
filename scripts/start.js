// Builds the web app if it is stale, fills a new embedded database with the sample, and serves.
import { readSettings } from "#platform/settings.js";
import { openCharcha } from "../server/src/charcha.js";
import { runCommand } from "../server/src/cli/program.js";
import { addSample } from "../server/src/cli/sample.js";
import { serve } from "../server/src/cli/serve.js";
import { buildWebApp } from "./webBuild.js";

async function welcome(site) {
  console.log(
    "This is a new site. If you stop it before the sign-ins appear, it stays empty, and\n`npm run charcha -- sample` fills it.",
  );
  try {
    await addSample(site);
  } catch (error) {
    await site.close();
    throw error;
  }
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  // The build comes first: were it to fail later, the next start would find the database no longer new.
  await buildWebApp();
  const site = await openCharcha(settings);
  if (site.isNew && !settings.databaseUrl) await welcome(site);
  await serve(site);
});
