import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Share,
  Vibration,
} from 'react-native';
import { createNativeDevice } from '../../mobile/src/device/createNativeDevice.ts';
import { parseServerUrl } from '../../mobile/src/device/serverUrl.ts';
import { setAppState, startPhone } from './phone.ts';

const {
  ReactNativeKCKeepAwake,
  RNAsyncStorage,
  RNCNetInfo,
  RNKeychainManager,
  RNSpeech,
} = NativeModules;
let device;

beforeEach(() => {
  jest.useFakeTimers();
  startPhone('ios');
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200 }));
  RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
  device = createNativeDevice({ url: 'https://evenway.example' });
});

describe('the server’s address', () => {
  test.each([
    undefined,
    '',
    'evenway.example',
    'http://evenway.example',
    'https://',
    'https://a.example?x',
  ])('%j stops the launch', setting => {
    expect(() => parseServerUrl(setting)).toThrow('EVENWAY_SERVER_URL');
  });

  test('loses its last slash', () => {
    expect(parseServerUrl('https://evenway.example/api/')).toBe(
      'https://evenway.example/api',
    );
  });
});

test('connectivity asks only our server, and reports each change once', async () => {
  const seen = [];
  const stop = device.connectivity.watch(online => seen.push(online));
  await jest.advanceTimersByTimeAsync(0);
  expect(seen).toEqual([true]);

  fetch.mockRejectedValue(new Error('Network request failed'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(seen).toEqual([true, false]);
  fetch.mockResolvedValue({ ok: true, status: 200 });
  await jest.advanceTimersByTimeAsync(5000);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
  stop();

  expect(seen).toEqual([true, false, true, false]);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://evenway.example/health']),
  );
});

describe('what is stored', () => {
  const rows = new Map();

  beforeEach(() => {
    let item = false;
    rows.clear();
    RNAsyncStorage.setValues.mockImplementation(async (db, entries) =>
      entries.forEach(({ key, value }) => rows.set(`${db}/${key}`, value)),
    );
    RNAsyncStorage.getValues.mockImplementation(async (db, keys) =>
      keys.map(key => ({ key, value: rows.get(`${db}/${key}`) ?? null })),
    );
    RNKeychainManager.setGenericPasswordForOptions.mockImplementation(
      async (_options, _user, password) => (item = { password }),
    );
    RNKeychainManager.getGenericPasswordForOptions.mockImplementation(
      async () => item,
    );
    RNKeychainManager.resetGenericPasswordForOptions.mockImplementation(
      async () => (item = false),
    );
  });

  test('a batch is one native write', async () => {
    await device.storage.setMany({ a: '1', b: '2' });
    expect(RNAsyncStorage.setValues).toHaveBeenCalledTimes(1);
    expect(await device.storage.getMany(['a', 'c'])).toEqual({
      a: '1',
      c: null,
    });
  });

  test('the secret stays in this phone’s keychain, readable while locked', async () => {
    await device.keychain.write('tokens');
    expect(await device.keychain.read()).toBe('tokens');
    expect([...rows.values()]).not.toContain('tokens');
    expect(
      RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0],
    ).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    await device.keychain.clear();
    expect(await device.keychain.read()).toBeNull();
  });

  test('a fresh install does not find the last one’s secret', async () => {
    await device.keychain.write('tokens');
    rows.clear();
    expect(await device.keychain.read()).toBeNull();
  });

  test('a secret that was not stored is an error', async () => {
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(device.keychain.write('tokens')).rejects.toThrow('keychain');
  });
});

describe('cues', () => {
  test('speech uses the text’s language, over music and the silent switch', () => {
    device.speech.speak('앞에 계단', 'ko');
    expect(RNSpeech.speakWithOptions).toHaveBeenCalledWith('앞에 계단', {
      language: 'ko-KR',
      ducking: true,
      silentMode: 'ignore',
    });
    expect(RNSpeech.stop).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', 1],
    ['android', 2],
  ])(
    'on %s, each pattern has its own number of buzzes',
    (os, numbersPerBuzz) => {
      startPhone(os);
      const vibrate = jest
        .spyOn(Vibration, 'vibrate')
        .mockImplementation(() => {});
      ['notice', 'arrival', 'warning'].forEach(device.vibration.buzz);
      expect(
        vibrate.mock.calls.map(([pattern]) => pattern.length / numbersPerBuzz),
      ).toEqual([1, 2, 3]);
    },
  );

  test('an announcement waits for the screen reader to finish', () => {
    device.screenReader.announce('Saved');
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Saved', { queue: true });
  });

  test.each([
    ['sends a focus event after the screen transition', false, 1],
    ['sends no focus event once cancelled', true, 0],
  ])('focusView %s', (_, isCancelled, expectedCount) => {
    jest.useFakeTimers();
    const cancelFocus = device.screenReader.focusView({});
    if (isCancelled) {
      cancelFocus();
    }
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(
      expectedCount,
    );
  });
});

describe('system', () => {
  test('keeps the screen awake until told otherwise', () => {
    device.keepAwake.activate();
    expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
    expect(ReactNativeKCKeepAwake.deactivate).not.toHaveBeenCalled();
    device.keepAwake.deactivate();
    expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalled();
  });

  test('makes UUIDs without the browser’s crypto', () => {
    expect(crypto.randomUUID).toBeUndefined();
    expect(device.system.newUuid()).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/,
    );
    expect(device.system.newUuid()).not.toBe(device.system.newUuid());
  });

  test('puts a shared link in the message on Android, which ignores `url`', async () => {
    startPhone('android');
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    await device.system.shareLink({
      title: 'River walk',
      url: 'https://evenway.example/t/1',
    });
    expect(share.mock.lastCall[0].message).toContain(
      'https://evenway.example/t/1',
    );
  });

  test.each([
    ['the location switch if the permission is granted', true, 'sendIntent'],
    ['the app’s page if the permission is denied', false, 'openSettings'],
  ])(
    'location settings on Android open %s',
    async (_, isGranted, expectedMethod) => {
      startPhone('android');
      jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
      device.system.openSettings('location');
      await jest.advanceTimersByTimeAsync(0);
      expect(Linking[expectedMethod]).toHaveBeenCalledTimes(1);
    },
  );

  test('passes on the link that launched the app, then later ones', async () => {
    Linking.getInitialURL.mockResolvedValue('evenway://trails/1');
    const seen = [];
    device.system.watchLinks(url => seen.push(url));
    await jest.advanceTimersByTimeAsync(0);
    Linking.addEventListener.mock.lastCall[1]({ url: 'evenway://trails/2' });
    expect(seen).toEqual(['evenway://trails/1', 'evenway://trails/2']);
  });

  test('does not take a system prompt for leaving the foreground', () => {
    const seen = [];
    device.system.watchForeground(inForeground => seen.push(inForeground));
    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
      setAppState,
    );
    expect(seen).toEqual([false, true]);
  });
});
