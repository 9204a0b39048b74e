import type { Backend } from '../../../mobile/src/ports/backend.ts';
import { onChange } from '../simulator/store.ts';
import { switches } from '../simulator/switches.ts';

const CONNECTION_LOST = 1006;
const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } } as const;

/** Offline, nothing is sent, a reply on its way is lost, and the socket drops. */
export function behindOfflineSwitch(backend: Backend): Backend {
  const isOffline = (): boolean => switches.get().offline;
  return {
    url: backend.url,

    async call(name, input, options) {
      if (isOffline()) {
        return UNREACHABLE;
      }
      const result = await backend.call(name, input, options);
      return isOffline() ? UNREACHABLE : result;
    },

    openLive(listener) {
      if (isOffline()) {
        const failure = setTimeout(() => listener.onClose(CONNECTION_LOST));
        return { send() {}, close: () => clearTimeout(failure) };
      }
      const connection = backend.openLive({
        ...listener,
        onClose(code) {
          stopWatching();
          listener.onClose(isOffline() ? CONNECTION_LOST : code);
        },
      });
      const stopWatching = onChange(switches, 'offline', () =>
        connection.close(),
      );
      return connection;
    },
  };
}
