import { AppRegistry } from 'react-native';
import app from './app.json';
import { createApp } from './src/createApp.tsx';
import { createNativeDevice } from './src/device/createNativeDevice.ts';
import { parseServerUrl } from './src/device/serverUrl.ts';
import { createHttpBackend } from './src/lib/httpBackend.ts';

const serverUrl = parseServerUrl(process.env.EVENWAY_SERVER_URL);
const App = createApp(createNativeDevice(createHttpBackend(serverUrl)));

AppRegistry.registerComponent(app.name, () => App);
