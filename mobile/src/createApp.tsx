import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceContext } from './hooks/useDevice.ts';
import { createI18n } from './i18n/createI18n.ts';
import { Environment } from './navigation/Environment.tsx';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import type { Device } from './ports/device.ts';
import { createAppStore } from './store/createStore.ts';

/** The store lives outside React, so a walk goes on when Android takes the screens away. */
export function createApp(device: Device): ComponentType {
  const i18n = createI18n();
  const store = createAppStore(device, i18n);
  return function Evenway() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DeviceContext value={device}>
            <Provider store={store}>
              <I18nextProvider i18n={i18n}>
                <Environment>
                  <RootNavigator />
                </Environment>
              </I18nextProvider>
            </Provider>
          </DeviceContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
