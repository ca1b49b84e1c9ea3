import { readSettings } from "#platform/settings.js";
import { openCharcha } from "../charcha.js";

export const openConfiguredSite = () => openCharcha(readSettings(process.env));

/** Runs a short command against the configured site, and closes it whatever happens. */
export async function withSite(command) {
  const site = await openConfiguredSite();
  try {
    return await command(site);
  } finally {
    await site.close();
  }
}
