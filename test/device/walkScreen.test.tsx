import { fireEvent, screen } from '@testing-library/react-native';
import { buildHttpFailure } from '../support/testApp.ts';
import {
  emitFix,
  getButton,
  openTrailLink,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
} from './renderApp.tsx';

const NO_HAZARDS = 'No known hazards ahead';
const PINS_AGE = /^Pins last updated/;

const MapView = jest.fn(() => null);
let app;

async function walkEast(fromM: number, toM: number) {
  for (let eastM = fromM; eastM < toM; eastM += 2) {
    await emitFix(app, eastM);
  }
}

beforeEach(async () => {
  app = await signInUser('mina');
  const trailId = await app.publishTrail();
  await renderApp(app, { MapView });
  await openTrailLink(app, trailId);
  await pressButton('Start walk');
  await walkEast(0, 10);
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
  await walkEast(10, 30);
  expect(MapView).not.toHaveBeenCalled();
});

test('the figures are current on return to the foreground', async () => {
  const getToEndM = () =>
    parseInt(screen.getByTestId('walk-to-end').props.children);
  const initialM = getToEndM();
  await runAndFlush(() => app.phone.setForeground(false));
  await walkEast(10, 40);
  await runAndFlush(() => app.phone.setForeground(true));
  expect(getToEndM()).toBeLessThan(initialM - 20);
});

test('a double tap on Turn back reverses the guidance once', async () => {
  await walkEast(10, 60);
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
  expect(screen.getByText('Reported blocked')).toBeOnTheScreen();
});
