/** Has the service worker keep this build, so that the app restarts offline. Browsers allow it only on HTTPS and localhost. */
export function keepShellOffline() {
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}
