import type { Backend } from '../../../mobile/src/ports/backend.ts';
import type { Device } from '../../../mobile/src/ports/device.ts';
import type { Simulator } from '../simulator/simulator.ts';
import { BrowserMapView } from '../streetMap/BrowserMapView.tsx';
import { mapPacks } from '../streetMap/mapPacks.ts';
import { screenReader, speech, vibration } from './cues.ts';
import { documents, photos } from './files.ts';
import { createLocation } from './location.ts';
import { observedBy } from './observedBackend.ts';
import { behindOfflineSwitch } from './offlineSwitch.ts';
import { keychain, storage } from './storage.ts';
import { connectivity, keepAwake, system } from './system.ts';

export function createBrowserDevice(
  backend: Backend,
  simulator: Simulator,
): Device {
  return {
    backend: observedBy(simulator, behindOfflineSwitch(backend)),
    connectivity,
    documents,
    keepAwake,
    keychain,
    location: createLocation(simulator),
    mapPacks,
    MapView: BrowserMapView,
    photos,
    pushGateway: simulator.pushGateway,
    screenReader,
    speech,
    storage,
    system,
    vibration,
  };
}
