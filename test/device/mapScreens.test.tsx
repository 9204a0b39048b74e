import { boundsOf, toBbox } from '@evenway/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { toPoint } from '../support/testApp.ts';
import {
  emitFix,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
  typeText,
} from './renderApp.tsx';

const VIEW_BOUNDS = boundsOf([toPoint(-500, -500), toPoint(500, 500)]);
const CORNER_BOUNDS = boundsOf([toPoint(450, 450), toPoint(900, 900)]);

async function openMapOffline(app) {
  const MapView = jest.fn(() => null);
  app.phone.setOnline(false);
  await renderApp(app, { MapView });
  await emitFix(app, 0);
  const [{ onRegionChange }] = MapView.mock.lastCall;
  await runAndFlush(() =>
    onRegionChange({
      bounds: VIEW_BOUNDS,
      center: toPoint(0),
      zoom: 15,
      byGesture: false,
    }),
  );
}

test('the offline map says that it has no pins for its view', async () => {
  await openMapOffline(await signInUser('mina'));
  expect(screen.getByText(/^Obstacle pins didn’t load/)).toBeOnTheScreen();
});

test('the offline list does not report "no pins" from a reply for a neighbouring view', async () => {
  const app = await signInUser('mina');
  await app.dropPin(toPoint(0));
  await app.fetchRead('pinsInView', { bbox: toBbox(CORNER_BOUNDS) });
  await openMapOffline(app);
  await pressButton('List');
  await runAndFlush(() =>
    fireEvent.press(screen.getByRole('radio', { name: 'Obstacles' })),
  );
  expect(screen.getByText('Not known')).toBeOnTheScreen();
});

test('place results end above a keyboard that opened before the first character', async () => {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  const layout = { x: 0, y: 100, width: 390, height: 700 };
  const getContainer = () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  await renderApp(await signInUser('mina'));
  await runAndFlush(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }),
  );
  await typeText('Search places', 'park');
  await runAndFlush(() =>
    getContainer().props.onLayout({ nativeEvent: { layout }, persist() {} }),
  );
  expect(StyleSheet.flatten(getContainer().props.style).paddingBottom).toBe(
    300,
  );
});
