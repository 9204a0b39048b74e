import type {
  Connectivity,
  KeepAwake,
  System,
} from '../../../mobile/src/ports/system.ts';
import { clock } from '../simulator/clock.ts';
import { links } from '../simulator/links.ts';
import { logCue, output } from '../simulator/output.ts';
import { onChange } from '../simulator/store.ts';
import { switches } from '../simulator/switches.ts';

const PERMISSIONS = [
  'locationDenied',
  'locationApproximate',
  'backgroundDenied',
] as const;

export const connectivity: Connectivity = {
  watch(listener) {
    listener(!switches.get().offline);
    return onChange(switches, 'offline', offline => listener(!offline));
  },
};

export const keepAwake: KeepAwake = {
  activate: () => output.set({ keptAwake: true }),
  deactivate: () => output.set({ keptAwake: false }),
};

export const system: System = {
  nowMs: clock.nowMs,
  newUuid: () => crypto.randomUUID(),
  locale: () => navigator.language,
  openSettings: () => logCue('system', "Opened the phone's settings"),
  async shareLink({ url }) {
    logCue('shared', url);
    // A browser may refuse the clipboard; the panel shows the link either way.
    await navigator.clipboard.writeText(url).catch(() => {});
  },
  watchLinks: links.watch,
  watchForeground(listener) {
    const report = (): void => listener(!document.hidden);
    // On a phone, changing a permission means a trip to Settings and back.
    const stops = PERMISSIONS.map(permission =>
      onChange(switches, permission, () => {
        listener(false);
        report();
      }),
    );
    document.addEventListener('visibilitychange', report);
    return () => {
      stops.forEach(stop => stop());
      document.removeEventListener('visibilitychange', report);
    };
  },
};
