import type { Notice } from '@evenway/core';
import type { PushGateway } from '../mobile/src/ports/pushGateway.ts';

const TEST_NOTICE: Notice = { kind: 'friendRequest', nickname: 'Test sender' };

export interface LocalPushGateway extends PushGateway {
  /** Hands the app a notification, as a push service would. */
  emit(notice?: Notice): void;
}

export function createLocalPushGateway(): LocalPushGateway {
  const listeners = new Set<(notice: Notice) => void>();
  const token = `local-${Math.random().toString(36).slice(2)}`;
  return {
    registerToken: () => Promise.resolve({ token, platform: 'local' }),
    receive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(notice = TEST_NOTICE) {
      listeners.forEach(listener => listener(notice));
    },
  };
}
