/** The one setting that a phone build needs. */
export const SERVER_ORIGIN = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:4000"
).replace(/\/+$/, "");
