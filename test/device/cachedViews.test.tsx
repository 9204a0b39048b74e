import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { toPoint } from '../support/testApp.ts';
import {
  emitFix,
  pressButton,
  renderApp,
  runAndFlush,
  signInUser,
  typeText,
} from './renderApp.tsx';

const OFFLINE_BANNER = /^You’re offline\. This was last updated/;

/** For calls that the fake backend does not implement. */
async function cacheReply(app, name: string, input: object, reply: object) {
  jest.spyOn(app.backend, 'call').mockResolvedValueOnce({ ok: true, reply });
  await app.fetchRead(name, input);
}

async function searchFor(fieldLabel: string, query: string) {
  await typeText(fieldLabel, query);
  // The read starts only after the field's debounce.
  await runAndFlush(() => {});
}

test('offline, a place search shows its cached results under a banner', async () => {
  const app = await signInUser('mina');
  const places = [
    { name: 'Riverside', kind: 'park', trailId: null, ...toPoint(50) },
  ];
  await cacheReply(app, 'places', { q: 'River', ...toPoint(0) }, { places });
  app.phone.setOnline(false);
  await renderApp(app);
  await emitFix(app, 0);
  await searchFor('Search places', 'River');
  expect(screen.getByText('Riverside')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('offline, a nickname search shows its cached results under a banner', async () => {
  const app = await signInUser('mina');
  const lists = { friends: [], incoming: [], outgoing: [], blocked: [] };
  const people = [{ userId: randomUUID(), nickname: 'joon', avatarUrl: null }];
  await cacheReply(app, 'friends', {}, lists);
  await cacheReply(app, 'people', { q: 'jo' }, { people });
  app.phone.setOnline(false);
  await renderApp(app);
  await pressButton('Friends');
  await searchFor('Find a friend', 'jo');
  expect(screen.getByText('joon')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});
