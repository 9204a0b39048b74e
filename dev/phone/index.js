import { AppRegistry, DevSettings } from 'react-native';
import app from '../../mobile/app.json';
import { createApp } from '../../mobile/src/createApp.tsx';
import { createNativeDevice } from '../../mobile/src/device/createNativeDevice.ts';
import { createHttpBackend } from '../../mobile/src/lib/httpBackend.ts';
import { createLocalPushGateway } from '../localPushGateway.ts';

const pushGateway = createLocalPushGateway();
DevSettings.addMenuItem('Send a test notification', () => pushGateway.emit());

const backend = createHttpBackend(process.env.EVENWAY_SERVER_URL);
const App = createApp({ ...createNativeDevice(backend), pushGateway });

AppRegistry.registerComponent(app.name, () => App);
