import { AppRegistry } from 'react-native-web';
import { createApp } from '../../mobile/src/createApp.tsx';
import { createHttpBackend } from '../../mobile/src/lib/httpBackend.ts';
import { createAccounts } from '../../mobile/src/offline/account.ts';
import type { Device } from '../../mobile/src/ports/device.ts';
import { createBrowserDevice } from './device/createBrowserDevice.ts';
import { toFormPart } from './device/files.ts';
import { setDefaultIdleTimeout } from './device/idleCallbacks.ts';
import { startSimulator } from './simulator/simulator.ts';
import { trimBrowsedMap } from './streetMap/mapFiles.ts';

const SIGN_IN_KEY = 'simulator.signIn';

/** A browser test that has signed in through the API leaves the server's reply here. */
async function adoptSignIn(device: Device): Promise<void> {
  const reply = localStorage.getItem(SIGN_IN_KEY);
  if (reply) {
    localStorage.removeItem(SIGN_IN_KEY);
    await createAccounts(device, {
      language: () => 'en',
      onAnswer() {},
      onExpired() {},
      onRenewed() {},
      onStorageProblem: reportError,
    }).signIn(JSON.parse(reply));
  }
}

async function launch(): Promise<void> {
  setDefaultIdleTimeout();
  const backend = createHttpBackend(location.origin, toFormPart);
  const [cityHall] = await Promise.all([
    fetch('/dev/city-hall').then(response => response.json()),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const simulator = startSimulator(cityHall);
  const device = createBrowserDevice(backend, simulator);
  await adoptSignIn(device);
  const App = createApp(device);
  AppRegistry.registerComponent('Evenway', () => App);
  AppRegistry.runApplication('Evenway', {
    rootTag: document.getElementById('root')!,
  });

  window.simulator = simulator;
  window.frameElement?.dispatchEvent(new Event('launched'));
  await trimBrowsedMap();
}

void launch();
