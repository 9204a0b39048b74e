import { AppState, Platform } from 'react-native';

let appListeners = [];

/** Call before each test: a phone with the app in front and nothing listening. */
export function startPhone(os: 'android' | 'ios', version = 35) {
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true },
  });
  appListeners = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    const entry = { type, listener };
    appListeners.push(entry);
    return {
      remove: () =>
        (appListeners = appListeners.filter(other => other !== entry)),
    };
  };
}

function emit(type, value?) {
  appListeners
    .filter(entry => entry.type === type)
    .forEach(({ listener }) => listener(value));
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  emit('change', state);
}

export function closeNotificationShade() {
  emit('focus');
}
