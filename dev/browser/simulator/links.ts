const LAUNCH_LINK_KEY = 'simulator.launchLink';

const launchLink = sessionStorage.getItem(LAUNCH_LINK_KEY);
sessionStorage.removeItem(LAUNCH_LINK_KEY);
const listeners = new Set<(url: string) => void>();

/** Links that open the app from elsewhere on the phone. */
export const links = {
  open(url: string): void {
    listeners.forEach(listener => listener(url));
  },

  openAtNextLaunch(url: string): void {
    sessionStorage.setItem(LAUNCH_LINK_KEY, url);
  },

  watch(listener: (url: string) => void): () => void {
    listeners.add(listener);
    if (launchLink) {
      queueMicrotask(() => listener(launchLink));
    }
    return () => listeners.delete(listener);
  },
};
