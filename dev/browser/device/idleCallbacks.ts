const IDLE_TIMEOUT_MS = 50;

/**
 * React Native updates a list's window of rows from a timer. react-native-web
 * uses an idle callback with no timeout, which Chromium may never run.
 */
export function setDefaultIdleTimeout(): void {
  const requestBrowserIdleCallback = window.requestIdleCallback?.bind(window);
  // Safari has no idle callbacks, so react-native-web uses a timer there.
  if (requestBrowserIdleCallback) {
    window.requestIdleCallback = (callback, options) =>
      requestBrowserIdleCallback(callback, {
        timeout: IDLE_TIMEOUT_MS,
        ...options,
      });
  }
}
