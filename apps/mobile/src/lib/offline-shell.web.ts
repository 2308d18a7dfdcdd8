/** Lets the browser launch the app with no network. */
export function keepAppForOffline(): void {
  // Private windows of some browsers have no service workers.
  if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');
}
