import { buildHttpFailure } from '../support/testApp.ts';
import {
  openTrailLink,
  pressButton,
  pressChoice,
  renderApp,
  signInUser,
  typeText,
} from './renderApp.tsx';

let app;
let storedTrail;

async function relaunchAndEditTrail() {
  await renderApp(app);
  await openTrailLink(app, storedTrail.id);
  await pressButton(/^More for/);
  await pressButton('Edit');
}

beforeEach(async () => {
  app = await signInUser('mina');
  await app.publishTrail();
  [storedTrail] = app.backend.db.trails;
});

test('a form opened from the cache does not overwrite a newer visibility', async () => {
  await relaunchAndEditTrail();
  storedTrail.visibility = 'private';
  app.setFaults({ trailOriginal: buildHttpFailure(503) });
  await relaunchAndEditTrail();
  await typeText('Trail name', 'To the pond');
  await pressButton('Save');
  expect(storedTrail).toMatchObject({
    name: 'To the pond',
    visibility: 'private',
  });
});

test('a draft restores its text, but not a step-free tag that was removed since', async () => {
  storedTrail.tags = ['stepFree'];
  await relaunchAndEditTrail();
  await typeText('Trail name', 'To the pond');
  await pressChoice('checkbox', 'Paved');
  storedTrail.tags = [];
  await relaunchAndEditTrail();
  await pressButton('Save');
  expect(storedTrail).toMatchObject({ name: 'To the pond', tags: [] });
});

test('a visibility that is reverted after a lost response is saved', async () => {
  storedTrail.visibility = 'private';
  await relaunchAndEditTrail();
  app.setFaults({ updateTrail: 'responseLost' });
  await pressChoice('radio', 'Public');
  await pressButton('Save');
  app.setFaults({});
  await pressChoice('radio', 'Private');
  await pressButton(/^(Save|Try again)$/);
  expect(storedTrail.visibility).toBe('private');
});
