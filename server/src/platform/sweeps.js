import { Cron } from "croner";
import { forgetExpiredKeys } from "./createOnce.js";
import { forgetEndedLimits } from "./rateLimits.js";

const EVERY_MINUTE = "* * * * *";
export const EVERY_HOUR = "17 * * * *";

const PLATFORM_SWEEPS = [
  { schedule: EVERY_MINUTE, run: (site) => site.tidyDatabase() },
  { schedule: EVERY_HOUR, run: forgetEndedLimits },
  { schedule: EVERY_HOUR, run: forgetExpiredKeys },
];

/** Timed work, as `{ schedule, run(site) }`. Each does what is due, and is safe to run twice. */
export const sweepsOf = (site) => [...PLATFORM_SWEEPS, ...site.declared("sweeps")];

/** Returns a function that stops the sweeps and waits for those that are running. */
export function startSweeps(site) {
  const running = new Set();
  const jobs = sweepsOf(site).map(
    ({ schedule, run }) =>
      new Cron(schedule, { protect: true }, async () => {
        const sweep = run(site).catch((error) => site.log.error({ err: error }, "A sweep failed"));
        running.add(sweep);
        await sweep;
        running.delete(sweep);
      }),
  );

  return async () => {
    jobs.forEach((job) => job.stop());
    await Promise.all(running);
  };
}
