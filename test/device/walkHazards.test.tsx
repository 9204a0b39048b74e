import { screen } from '@testing-library/react-native';
import { toPoint } from '../support/testApp.ts';
import {
  emitFix,
  getButton,
  openTrailLink,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
  walkEast,
} from './renderApp.tsx';

const LIST_BUTTON = 'List what is on the way';

let app;
let trailId;

beforeEach(async () => {
  app = await signInUser('mina');
  trailId = await app.publishTrail();
  await app.dropPin(toPoint(10), { category: 'obstacle' });
  await app.dropPin(toPoint(128), { category: 'construction' });
  await renderApp(app);
});

describe('while following a trail', () => {
  beforeEach(async () => {
    await openTrailLink(app, trailId);
    await pressButton('Start walk');
    await walkEast(app, 0, 32);
  });

  test('a lost signal removes the distance from the hazard card', async () => {
    const getCard = () => screen.getByTestId('hazard-card');
    expect(getCard()).toHaveTextContent(
      /Construction reported 100 metres ahead/,
    );
    await runAndFlush(() => {}, 16);
    expect(getCard()).toHaveTextContent(
      /Construction reported along the way.Distance unknown/,
    );
  });

  test('the list gives only what lies ahead, even offline', async () => {
    await runAndFlush(() => app.phone.setOnline(false));
    await pressButton(LIST_BUTTON);
    expect(getButton(/^Construction · 100 metres ahead/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Obstacle/)).toBeNull();
  });

  test('the list says when its distances are outdated', async () => {
    await pressButton(LIST_BUTTON);
    await runAndFlush(() => {}, 16);
    expect(screen.getByText(/distances may be wrong/)).toBeOnTheScreen();
  });
});

test('while recording offline, the list gives the nearby pins, nearest first', async () => {
  await emitFix(app, 200);
  await pressButton('Record');
  await emitFix(app, 200.5);
  await runAndFlush(() => app.phone.setOnline(false));
  await pressButton(LIST_BUTTON);
  const [nearerRow, furtherRow] = screen.getAllByText(/ away$/);
  expect(nearerRow).toHaveTextContent('Construction · 72 m away');
  expect(furtherRow).toHaveTextContent('Obstacle · 190 m away');
});

test('a nearby pin’s banner ends once the walker is far from it', async () => {
  await emitFix(app, 150);
  await pressButton('Record');
  await emitFix(app, 152);
  expect(screen.getByText(/reported near you/)).toBeOnTheScreen();
  await emitFix(app, 190);
  expect(screen.queryByText(/reported near you/)).toBeNull();
});
