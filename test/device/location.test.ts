import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';
import { createAndroidLocation } from '../../mobile/src/device/location/androidLocation.ts';
import { createIosLocation } from '../../mobile/src/device/location/iosLocation.ts';
import { closeNotificationShade, setAppState, startPhone } from './phone.ts';

const { RNCGeolocation: gps, RNBackgroundActions: service } = NativeModules;
const NOTICE = { title: 'Walk in progress', text: 'Evenway is recording' };
const listener = { onFix: jest.fn(), onDenied: jest.fn() };
let observing;
let location;
let stopWatching;

function sendFix(accuracy = 5) {
  if (observing) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude: 37.5, longitude: 127, accuracy },
      timestamp: 1000.4,
    });
  }
}
const sendError = (code, message = '') =>
  DeviceEventEmitter.emit('geolocationError', { code, message });
const watch = () => (stopWatching = location.watch(listener));

beforeEach(() => {
  jest.useFakeTimers();
  observing = false;
  gps.startObserving.mockImplementation(() => (observing = true));
  gps.stopObserving.mockImplementation(() => (observing = false));
});

afterEach(async () => {
  stopWatching?.();
  await location.stopBackground();
});

describe('on iOS', () => {
  let waiting;

  /** Core Location answers waiting requests only when the state changes. */
  function authorize(allowed) {
    waiting
      .splice(0)
      .forEach(([yes, no]) => (allowed ? yes() : no({ code: 1 })));
  }

  function answerPrompt(allowed) {
    const access = location.requestAccess();
    authorize(allowed);
    return access;
  }

  beforeEach(() => {
    startPhone('ios');
    waiting = [];
    gps.requestAuthorization.mockImplementation((...callbacks) =>
      waiting.push(callbacks),
    );
    location = createIosLocation();
  });

  test('uses the only options that turn on background updates', () => {
    expect(gps.setConfiguration.mock.lastCall[0]).toMatchObject({
      skipPermissionRequests: false,
      authorizationLevel: 'always',
    });
  });

  test('waits for the prompt however long it is on screen', async () => {
    const access = location.requestAccess();
    await jest.advanceTimersByTimeAsync(600_000);
    authorize(true);
    expect(await access).toBe('precise');
  });

  test.each([
    [true, 'precise'],
    [false, 'denied'],
  ])(
    'answers a repeated request that the library ignores (allowed: %s)',
    async (allowed, expected) => {
      await answerPrompt(allowed);
      const again = location.requestAccess();
      await jest.runAllTimersAsync();
      expect(await again).toBe(expected);
      expect(await location.startBackground(NOTICE)).toBe(allowed);
    },
  );

  test('hears access granted in Settings, even just after it is asked', async () => {
    await answerPrompt(false);
    const access = answerPrompt(true);
    await jest.runAllTimersAsync();
    expect(await access).toBe('precise');
  });

  test('asks for every fresh, accurate fix and drops invalid ones', async () => {
    await answerPrompt(true);
    watch();
    sendFix(-1);
    sendFix(5);
    expect(gps.startObserving.mock.lastCall[0]).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: 0,
    });
    expect(listener.onFix.mock.calls).toEqual([
      [{ lat: 37.5, lng: 127, accuracyM: 5, timeMs: 1000 }],
    ]);
  });

  test('survives lost signal and reports only a refusal', async () => {
    await answerPrompt(true);
    watch();
    sendError(2, 'Unable to retrieve location.');
    sendError(3);
    sendFix();
    expect(listener.onFix).toHaveBeenCalledTimes(1);
    expect(listener.onDenied).not.toHaveBeenCalled();
    sendError(1);
    expect(listener.onDenied).toHaveBeenCalledTimes(1);
  });

  test('takes fixes kilometres wide for approximate access', async () => {
    await answerPrompt(true);
    watch();
    sendFix(5000);
    expect(await location.requestAccess()).toBe('approximate');
    sendFix(10);
    expect(await location.requestAccess()).toBe('precise');
  });

  test('follows a locked phone during a walk and at no other time', async () => {
    await answerPrompt(true);
    watch();
    setAppState('inactive');
    expect(observing).toBe(true);
    setAppState('background');
    expect(observing).toBe(false);

    setAppState('active');
    await location.startBackground(NOTICE);
    gps.stopObserving.mockClear();
    setAppState('background');
    expect(observing).toBe(true);
    expect(gps.stopObserving).not.toHaveBeenCalled();

    await location.stopBackground();
    expect(observing).toBe(false);
  });

  test('resumes on return to the foreground, with no doubled fix', async () => {
    await answerPrompt(true);
    watch();
    setAppState('background');
    setAppState('active');
    sendFix();
    expect(gps.startObserving).toHaveBeenCalledTimes(2);
    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });

  test('an ended watch stays ended', async () => {
    await answerPrompt(true);
    watch()();
    setAppState('background');
    setAppState('active');
    expect(observing).toBe(false);
  });
});

describe('on Android', () => {
  const {
    ACCESS_COARSE_LOCATION: COARSE,
    ACCESS_FINE_LOCATION: FINE,
    POST_NOTIFICATIONS,
  } = PermissionsAndroid.PERMISSIONS;
  let granted;

  function answerPrompt(...permissions) {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async () => (granted = permissions));
    return location.requestAccess();
  }

  beforeEach(() => {
    startPhone('android');
    granted = [];
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async name => granted.includes(name));
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    location = createAndroidLocation();
  });

  test.each([
    ['precise', [FINE, COARSE]],
    ['approximate', [COARSE]],
    ['denied', []],
  ])(
    'tells %s access from the others, and prompts once',
    async (access, permissions) => {
      expect(await answerPrompt(...permissions)).toBe(access);
      expect(await location.requestAccess()).toBe(access);
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
    },
  );

  test('with approximate access, asks for the accuracy that it may have', async () => {
    await answerPrompt(COARSE);
    watch();
    expect(gps.startObserving.mock.lastCall[0].enableHighAccuracy).toBe(false);
  });

  test('without access, starts neither the watch nor the service', async () => {
    await answerPrompt();
    watch();
    expect(listener.onDenied).toHaveBeenCalled();
    expect(observing).toBe(false);
    expect(await location.startBackground(NOTICE)).toBe(false);
    expect(service.start).not.toHaveBeenCalled();
  });

  test('reports the location switch as off, and tries again when the shade closes', async () => {
    await answerPrompt(FINE, COARSE);
    watch();
    sendError(2, 'Location not available (FusedLocationProvider).');
    closeNotificationShade();
    jest.runAllTimers();
    expect(listener.onDenied).not.toHaveBeenCalled();
    expect(gps.startObserving).toHaveBeenCalledTimes(1);

    sendError(2, 'Location not available (FusedLocationProvider/settings).');
    closeNotificationShade();
    jest.runAllTimers();
    expect(listener.onDenied).toHaveBeenCalledTimes(1);
    expect(gps.startObserving).toHaveBeenCalledTimes(2);
  });

  test('does not try again once the watch has ended', async () => {
    await answerPrompt(FINE, COARSE);
    watch();
    sendError(2, 'No location provider available.');
    closeNotificationShade();
    stopWatching();
    jest.runAllTimers();
    expect(gps.startObserving).toHaveBeenCalledTimes(1);
  });

  test('runs one location service, even if its notice is refused', async () => {
    await answerPrompt(FINE, COARSE);
    expect(await location.startBackground(NOTICE)).toBe(true);
    expect(await location.startBackground(NOTICE)).toBe(true);
    expect(PermissionsAndroid.request).toHaveBeenCalledWith(POST_NOTIFICATIONS);
    expect(service.start.mock.calls).toMatchObject([
      [
        {
          taskTitle: NOTICE.title,
          taskDesc: NOTICE.text,
          foregroundServiceType: ['location'],
        },
      ],
    ]);
    await location.stopBackground();
    expect(service.stop).toHaveBeenCalled();
  });

  test('restarts the service when startBackground follows a pending stop', async () => {
    await answerPrompt(FINE, COARSE);
    await location.startBackground(NOTICE);
    service.stop.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 100)),
    );
    void location.stopBackground();
    const started = location.startBackground(NOTICE);
    await jest.runAllTimersAsync();
    expect(await started).toBe(true);
    expect(service.start).toHaveBeenCalledTimes(2);
  });

  test('says so when the system refuses the service', async () => {
    await answerPrompt(FINE, COARSE);
    service.start.mockRejectedValueOnce(new Error('Not allowed'));
    expect(await location.startBackground(NOTICE)).toBe(false);
  });

  test('starts no service for a walk that ended during the prompt', async () => {
    await answerPrompt(FINE, COARSE);
    const started = location.startBackground(NOTICE);
    await location.stopBackground();
    expect(await started).toBe(false);
    expect(service.start).not.toHaveBeenCalled();
  });
});
