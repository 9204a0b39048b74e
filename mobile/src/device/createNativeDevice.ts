import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import type { Backend } from '../ports/backend.ts';
import type { Device } from '../ports/device.ts';
import { createConnectivity } from './connectivity.ts';
import { screenReader, speech, vibration } from './cues.ts';
import { documents } from './documents.ts';
import { createKeychain } from './keychain.ts';
import { createAndroidLocation } from './location/androidLocation.ts';
import { createIosLocation } from './location/iosLocation.ts';
import { createMapPacks } from './map/mapPacks.ts';
import { NativeMapView } from './map/NativeMapView.tsx';
import { photos } from './photos.ts';
import { system } from './system.ts';

export function createNativeDevice(backend: Backend): Device {
  return {
    backend,
    connectivity: createConnectivity(backend.url),
    documents,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    keychain: createKeychain(createAsyncStorage('installation')),
    location:
      Platform.OS === 'ios' ? createIosLocation() : createAndroidLocation(),
    mapPacks: createMapPacks(),
    MapView: NativeMapView,
    photos,
    screenReader,
    speech,
    storage: createAsyncStorage('evenway'),
    system,
    vibration,
  };
}
