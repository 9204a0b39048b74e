import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  emitFix,
  getButton,
  openTrailLink,
  pressButton,
  renderApp,
  resolveAfterMs,
  runAndFlush,
  signInUser,
  typeText,
} from './renderApp.tsx';

async function openTrail() {
  const app = await signInUser('mina');
  const trailId = await app.publishTrail();
  await renderApp(app);
  await openTrailLink(app, trailId);
  return { app, trailId };
}

test('tabs are buttons on iOS, which has no tab trait', async () => {
  await renderApp(await signInUser('mina'));
  expect(getButton('Map')).toBeSelected();
});

test('pull to refresh spins until the fetch ends', async () => {
  const { app } = await openTrail();
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);
  app.setFaults({ trail: resolveAfterMs(5000) });
  await runAndFlush(() => fireEvent(getControl(), 'refresh'));
  expect(getControl().props.refreshing).toBe(true);
  await runAndFlush(() => {}, 5);
  expect(getControl().props.refreshing).toBe(false);
});

test('a covered form comes to the front to ask about its text', async () => {
  const { app, trailId } = await openTrail();
  await pressButton(/^Write/);
  await typeText(
    screen.UNSAFE_getByProps({ name: 'body' }).props.label,
    'Smooth',
  );
  await openTrailLink(app, trailId);
  await runAndFlush(() =>
    app.phone.emitPush({ kind: 'friendRequest', nickname: 'joon' }),
  );
  await pressButton('View');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a saga error during a recording offers Resume', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await signInUser('mina');
  await renderApp(app);
  await emitFix(app, 0);
  await pressButton('Record');
  // A push without a payload makes `showNotice` throw.
  await runAndFlush(() => app.phone.emitPush(undefined));
  logError.mockRestore();
  await pressButton('Resume');
  expect(getButton('Pause')).toBeOnTheScreen();
});
