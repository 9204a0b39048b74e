import { DAY_MS } from '@evenway/core';
import { screen } from '@testing-library/react-native';
import { toPoint } from '../support/testApp.ts';
import { openTrailLink, renderApp, signInUser } from './renderApp.tsx';

/** Returns the overlays of the map on Trail Detail. */
async function openTrailWithPin(pinAgeDays: number) {
  const app = await signInUser('mina');
  const trailId = await app.publishTrail();
  await app.dropPin(toPoint(80));
  app.phone.clockOffsetMs = pinAgeDays * DAY_MS;
  const MapView = jest.fn(() => null);
  await renderApp(app, { MapView });
  await openTrailLink(app, trailId);
  const [{ overlays }] = MapView.mock.calls.findLast(
    ([props]) => !props.interactive,
  );
  return overlays;
}

test.each([
  [59, 'pin-step'],
  [60, 'pin-step-faded'],
])(
  'a pin unconfirmed for %i days has the marker %s',
  async (pinAgeDays, expected) => {
    const overlays = await openTrailWithPin(pinAgeDays);
    const [feature] = overlays.find(({ id }) => id === 'pins').data.features;
    expect(feature.properties.marker).toBe(expected);
  },
);

test('a faded pin states its age in words', async () => {
  await openTrailWithPin(60);
  expect(screen.getByText(/^Last seen 2 months ago/)).toBeOnTheScreen();
});
