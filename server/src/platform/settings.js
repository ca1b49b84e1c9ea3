import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "./errors.js";

const PORT_CURE = "must be a whole number from 0 to 65535, such as 4000";
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const environment = z.object({
  PORT: z.coerce
    .number(PORT_CURE)
    .int(PORT_CURE)
    .min(0, PORT_CURE)
    .max(65535, PORT_CURE)
    .default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/name")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must look like https://fans.example.com" })
    .optional(),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, error: "must look like https://relay.example.com/push" })
    .optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ""));
  const { data, error } = environment.safeParse(given);
  if (error) {
    throw new OperatorError(
      error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join("\n"),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    pushRelayUrl: data.PUSH_RELAY_URL,
    trustProxy: data.TRUST_PROXY ?? false,
    logLevel: data.LOG_LEVEL,
  };
}
