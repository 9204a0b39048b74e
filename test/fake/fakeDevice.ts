import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { CallName, Fix, Language, Notice } from '@evenway/core';
import { UNREACHABLE } from '../../mobile/src/offline/failures.ts';
import type { Backend, CallFailure } from '../../mobile/src/ports/backend.ts';
import type { Device } from '../../mobile/src/ports/device.ts';
import type { LocationAccess } from '../../mobile/src/ports/location.ts';
import type { MapPacks } from '../../mobile/src/ports/mapView.ts';

/**
 * A CallFailure is returned without reaching the backend. With 'responseLost'
 * or a promise the backend handles the request, and its response is dropped or
 * delayed until the promise resolves.
 */
export type Fault = CallFailure | 'responseLost' | Promise<unknown> | undefined;

// Android's CursorWindow size and SQLite's variable limit.
const MAX_ROW_BYTES = 2_000_000;
const MAX_KEYS_PER_QUERY = 999;

/** Device state that persists across app launches. Tests read and mutate it. */
export function createFakePhone(backend: Backend) {
  const events = new EventEmitter();
  const phone = {
    backend,
    events,
    storage: new Map<string, string>(),
    keychainSecret: null as string | null,
    mapPacks: new Map<string, Parameters<MapPacks['download']>[0]>(),
    discardedPhotoNames: [] as string[],
    online: true,
    locale: 'en-GB',
    clockOffsetMs: 0,
    locationAccess: 'precise' as LocationAccess,
    backgroundLocationAllowed: true,
    backgroundLocationActive: false,
    screenReaderEnabled: false,
    keepAwakeActive: false,
    diskFull: false,
    bytesWritten: 0,
    callLog: [] as CallName[],
    spokenTexts: [] as string[],
    speechLanguage: null as Language | null,
    screenReaderTexts: [] as string[],
    vibrations: [] as string[],
    getFault: (_name: CallName): Fault => undefined,
    onPermissionPrompt: () => {},
    onMapDownload: async () => {},
    /** Called before and after each storage, keychain, file and network operation. */
    onIoBoundary: () => {},
    getTimeMs: () => Date.now() + phone.clockOffsetMs,
    setOnline(online: boolean) {
      phone.online = online;
      events.emit('online', online);
    },
    setForeground: (inForeground: boolean) =>
      events.emit('foreground', inForeground),
    emitFix: (fix: Fix) => events.emit('fix', fix),
    emitLocationDenied: () => events.emit('locationDenied'),
    emitPush: (notice: Notice) => events.emit('push', notice),
  };
  return phone;
}
export type FakePhone = ReturnType<typeof createFakePhone>;

/** The Device for one app process. After `killSignal` aborts, its I/O neither runs nor resolves. */
export function createFakeDevice(
  phone: FakePhone,
  killSignal: AbortSignal,
): Device {
  const { backend, events, storage } = phone;

  function crossIoBoundary() {
    if (!killSignal.aborted) {
      phone.onIoBoundary();
    }
    return killSignal.aborted ? new Promise(() => {}) : undefined;
  }

  async function runIo<Result>(
    operation: () => Result,
  ): Promise<Awaited<Result>> {
    await crossIoBoundary();
    const result = await operation();
    await crossIoBoundary();
    return result;
  }

  function subscribe<Value>(event: string, listener: (value: Value) => void) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  }

  function readRow(key: string) {
    const value = storage.get(key) ?? null;
    assert.ok(
      Buffer.byteLength(value ?? '') <= MAX_ROW_BYTES,
      `Row ${key} exceeds MAX_ROW_BYTES.`,
    );
    return value;
  }

  function checkKeyCount(keys: string[]) {
    assert.ok(
      keys.length <= MAX_KEYS_PER_QUERY,
      `${keys.length} keys exceed MAX_KEYS_PER_QUERY.`,
    );
    return keys;
  }

  function writeEntries(entries: Record<string, string>) {
    if (phone.diskFull) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      storage.set(key, value);
      phone.bytesWritten += Buffer.byteLength(key + value);
    }
  }

  const callWithFaults: Backend['call'] = async (name, input, options) => {
    phone.callLog.push(name);
    const fault = phone.online ? phone.getFault(name) : UNREACHABLE.failure;
    if (typeof fault === 'object' && 'kind' in fault) {
      return { ok: false, failure: fault };
    }
    const result = await backend.call(name, input, options);
    return (await fault) === 'responseLost' ? UNREACHABLE : result;
  };

  return {
    backend: {
      url: backend.url,
      call: (...request) => runIo(() => callWithFaults(...request)),
      openLive: backend.openLive,
    },
    storage: {
      getItem: key => runIo(() => readRow(key)),
      getMany: keys =>
        runIo(() =>
          Object.fromEntries(
            checkKeyCount(keys).map(key => [key, readRow(key)]),
          ),
        ),
      getAllKeys: () => runIo(() => [...storage.keys()]),
      setItem: (key, value) => runIo(() => writeEntries({ [key]: value })),
      setMany: entries => runIo(() => writeEntries(entries)),
      removeMany: keys =>
        runIo(() => checkKeyCount(keys).forEach(key => storage.delete(key))),
    },
    keychain: {
      read: () => runIo(() => phone.keychainSecret),
      write: secret => runIo(() => void (phone.keychainSecret = secret)),
      clear: () => runIo(() => void (phone.keychainSecret = null)),
    },
    connectivity: {
      watch(listener) {
        listener(phone.online);
        return subscribe('online', listener);
      },
    },
    location: {
      async requestAccess() {
        await Promise.resolve().then(phone.onPermissionPrompt);
        return phone.locationAccess;
      },
      watch({ onFix, onDenied }) {
        events.on('fix', onFix).on('locationDenied', onDenied);
        return () => events.off('fix', onFix).off('locationDenied', onDenied);
      },
      async startBackground() {
        phone.backgroundLocationActive = phone.backgroundLocationAllowed;
        return phone.backgroundLocationActive;
      },
      async stopBackground() {
        phone.backgroundLocationActive = false;
      },
    },
    keepAwake: {
      activate: () => void (phone.keepAwakeActive = true),
      deactivate: () => void (phone.keepAwakeActive = false),
    },
    mapPacks: {
      async download(pack, onProgress) {
        onProgress(0.5);
        await phone.onMapDownload();
        phone.mapPacks.set(pack.name, pack);
        return { bytes: 2_000_000 };
      },
      remove: async name => void phone.mapPacks.delete(name),
    },
    MapView: () => null,
    documents: { pick: async () => null, save: async () => false },
    photos: {
      pick: async () => ({ kind: 'cancelled' }),
      discard: ({ name }) =>
        runIo(() => void phone.discardedPhotoNames.push(name)),
    },
    pushGateway: {
      registerToken: async () => ({ token: 'push-token', platform: 'fake' }),
      receive: listener => subscribe('push', listener),
    },
    screenReader: {
      isOn: async () => phone.screenReaderEnabled,
      announce: text => void phone.screenReaderTexts.push(text),
      focusView: () => () => {},
    },
    speech: {
      speak(text, language) {
        phone.spokenTexts.push(text);
        phone.speechLanguage = language;
      },
      stop() {},
    },
    vibration: { buzz: pattern => void phone.vibrations.push(pattern) },
    system: {
      nowMs: phone.getTimeMs,
      newUuid: randomUUID,
      locale: () => phone.locale,
      openSettings() {},
      shareLink: async () => {},
      watchLinks: listener => subscribe('link', listener),
      watchForeground: listener => subscribe('foreground', listener),
    },
  };
}
