import { fireEvent, screen } from '@testing-library/react-native';
import { buildHttpFailure, toPoint } from '../support/testApp.ts';
import {
  getButton,
  openTrailLink,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
  walkEast,
} from './renderApp.tsx';

const NO_HAZARDS = 'No known hazards ahead';
const OFFLINE = /^You’re offline. Your walk/;
const PINS_AGE = /^Pins last updated/;

const MapView = jest.fn(() => null);
let app;

beforeEach(async () => {
  app = await signInUser('mina');
  const trailId = await app.publishTrail();
  await renderApp(app, { MapView });
  await openTrailLink(app, trailId);
  await pressButton('Start walk');
  await walkEast(app, 0, 10);
});

test('current pins and a good signal show no hazards, without a qualifier', () => {
  expect(screen.getByText(NO_HAZARDS)).toBeOnTheScreen();
  expect(screen.queryByText(PINS_AGE)).toBeNull();
});

test('the age of the pins shows while the server fails', async () => {
  await runAndFlush(() => app.setFaults({ trail: buildHttpFailure(503) }), 61);
  expect(screen.getByText(PINS_AGE)).toBeOnTheScreen();
});

test('a trail deleted during the walk shows that its pins are not updated', async () => {
  await runAndFlush(() => app.setFaults({ trail: buildHttpFailure(404) }), 61);
  expect(screen.getByText('Pins aren’t being updated')).toBeOnTheScreen();
});

test('a lost signal removes the direction and the claim of no hazards', async () => {
  await runAndFlush(() => {}, 16);
  expect(screen.queryByTestId('direction-card')).toBeNull();
  expect(screen.queryByText(NO_HAZARDS)).toBeNull();
});

test('fixes in the background render no map', async () => {
  await runAndFlush(() => app.phone.setForeground(false));
  MapView.mockClear();
  await walkEast(app, 10, 30);
  expect(MapView).not.toHaveBeenCalled();
});

test('the figures are current on return to the foreground', async () => {
  const getToEndM = () =>
    parseInt(screen.getByTestId('walk-to-end').props.children);
  const initialM = getToEndM();
  await runAndFlush(() => app.phone.setForeground(false));
  await walkEast(app, 10, 40);
  await runAndFlush(() => app.phone.setForeground(true));
  expect(getToEndM()).toBeLessThan(initialM - 20);
});

test('a double tap on Turn back reverses the guidance once', async () => {
  await walkEast(app, 10, 60);
  await runAndFlush(() => {
    fireEvent.press(getButton('Turn back'));
    fireEvent.press(getButton('Turn back'));
  });
  expect(app.phone.spokenTexts).toEqual(['Now turn around.']);
});

test('a step pinned offline blocks the trail on Trail Detail', async () => {
  await runAndFlush(() => app.phone.setOnline(false));
  await pressButton('Drop pin');
  await runAndFlush(() =>
    fireEvent.press(screen.getByRole('radio', { name: 'Step' })),
  );
  await pressButton('Save pin');
  await pressButton('List what is on the way');
  await pressButton('About this trail');
  expect(screen.getByText('Reported blocked')).toBeOnTheScreen();
});

test('only the most important banner is shown', async () => {
  await runAndFlush(() => app.phone.setOnline(false), 16);
  expect(screen.getByText(/^No GPS signal/)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await walkEast(app, 10, 14);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
});

test('a dismissed offline banner returns with the next outage', async () => {
  await runAndFlush(() => app.phone.setOnline(false));
  await pressButton('Dismiss');
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await runAndFlush(() => app.phone.setOnline(true));
  await runAndFlush(() => app.phone.setOnline(false));
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
});

test('a tap on a cluster zooms in on it, and later fixes do not move the camera back', async () => {
  const [{ ref, onRegionChange, onPress }] = MapView.mock.calls.findLast(
    ([{ overlays }]) => overlays.some(({ id }) => id === 'track-recent'),
  );
  const moveTo = jest.fn();
  ref.current = { moveTo };
  const center = toPoint(100);
  await runAndFlush(() => {
    onRegionChange({ zoom: 14, byGesture: false });
    onPress({
      feature: {
        properties: { cluster: true },
        geometry: { type: 'Point', coordinates: [center.lng, center.lat] },
      },
    });
  });
  await walkEast(app, 10, 30);
  expect(moveTo.mock.calls.map(([target]) => target)).toEqual([
    { center, zoom: 16 },
  ]);
});

describe('the second tap of a double tap', () => {
  async function tapInQuickSuccession(firstName: string, secondName: string) {
    await runAndFlush(() => fireEvent.press(getButton(firstName)), 0.2);
    await pressButton(secondName);
  }

  test('on Finish does not press Discard in its dialog', async () => {
    await tapInQuickSuccession('Finish', 'Discard');
    expect(screen.getByText('Finish this walk?')).toBeOnTheScreen();
  });

  test('on Finish walk does not close the summary', async () => {
    await pressButton('Finish');
    await tapInQuickSuccession('Finish walk', 'Back to the map');
    expect(screen.getByText('Walk complete')).toBeOnTheScreen();
  });

  test('on Start walk does not press Finish', async () => {
    await pressButton('Finish');
    await pressButton('Discard');
    await openTrailLink(app, app.backend.db.trails[0].id);
    await tapInQuickSuccession('Start walk', 'Finish');
    expect(screen.queryByText('Finish this walk?')).toBeNull();
  });
});
