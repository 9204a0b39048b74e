import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

// Only the native halves are replaced, so each library's own JavaScript runs in the tests.
const methods = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
const events = (...names) =>
  Object.fromEntries(
    names.map(name => [name, jest.fn(() => ({ remove() {} }))]),
  );
const emitter = () => methods('addListener', 'removeListeners');

Object.assign(NativeModules, {
  ImagePicker: methods('launchCamera', 'launchImageLibrary'),
  MLRNCameraModule: methods('setStop'),
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { ...methods('setLogLevel'), ...events('onLog') },
  MLRNMapViewModule: methods('getViewState'),
  MLRNNetworkModule: {},
  MLRNOfflineModule: {
    ...methods(
      'createPack',
      'deletePack',
      'getPacks',
      'getPackStatus',
      'setPackObserver',
    ),
    ...events('onError', 'onProgress'),
  },
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
  ReactNativeKCKeepAwake: methods('activate', 'deactivate'),
  RNAsyncStorage: methods('getValues', 'setValues'),
  RNBackgroundActions: { ...emitter(), ...methods('start', 'stop') },
  RNCGeolocation: {
    ...emitter(),
    ...methods(
      'requestAuthorization',
      'setConfiguration',
      'startObserving',
      'stopObserving',
    ),
  },
  RNCNetInfo: { ...emitter(), ...methods('configure', 'getCurrentState') },
  RNDocumentPicker: methods(
    'keepLocalCopy',
    'pick',
    'saveDocument',
    'writeDocuments',
  ),
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNKeychainManager: methods(
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ),
  RNSpeech: {
    getConstants: () => ({}),
    ...methods('speakWithOptions', 'stop'),
  },
});

// As on a phone.
globalThis.nativeCallSyncHook = () => {};
delete globalThis.crypto;

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
