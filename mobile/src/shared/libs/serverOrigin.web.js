/** A built web app is served by its own server. Only Expo's development server needs the setting. */
export const SERVER_ORIGIN = __DEV__
  ? (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:4000")
  : window.location.origin;
