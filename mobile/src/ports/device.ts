import type { Backend } from './backend.ts';
import type { ScreenReader, Speech, Vibration } from './cues.ts';
import type { Documents, Photos } from './files.ts';
import type { Location } from './location.ts';
import type { MapPacks, MapView } from './mapView.ts';
import type { PushGateway } from './pushGateway.ts';
import type { Keychain, Storage } from './storage.ts';
import type { Connectivity, KeepAwake, System } from './system.ts';

/** Everything outside the app. An entry point builds it and hands it in. */
export interface Device {
  backend: Backend;
  connectivity: Connectivity;
  documents: Documents;
  keepAwake: KeepAwake;
  keychain: Keychain;
  location: Location;
  mapPacks: MapPacks;
  MapView: MapView;
  photos: Photos;
  pushGateway?: PushGateway;
  screenReader: ScreenReader;
  speech: Speech;
  storage: Storage;
  system: System;
  vibration: Vibration;
}
