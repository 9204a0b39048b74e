import { screen } from '@testing-library/react-native';
import { buildPhotoFile } from '../support/samples.ts';
import {
  buildHttpFailure,
  createTestApp,
  toPoint,
} from '../support/testApp.ts';
import { pressButton, renderApp, signInUser, typeText } from './renderApp.tsx';

test("a mail outage shows the server's message on the sign-in form", async () => {
  const app = createTestApp();
  app.setFaults({ requestCode: buildHttpFailure(503, 'Mail is down.') });
  await renderApp(app);
  await pressButton('Sign in with e-mail');
  await typeText('E-mail address', 'mina@example.com');
  await pressButton('Send code');
  expect(screen.getByText(/Mail is down/)).toBeOnTheScreen();
});

test("a database outage shows the server's message in place of a list", async () => {
  const app = await signInUser('mina');
  app.setFaults({ feed: buildHttpFailure(503, 'The database is down.') });
  await renderApp(app);
  await pressButton('Feed');
  expect(screen.getByText(/The database is down/)).toBeOnTheScreen();
});

test("a full media disk shows the server's message beside the unsent photo", async () => {
  const app = await signInUser('mina');
  app.setFaults({ uploadPhoto: buildHttpFailure(507, 'The disk is full.') });
  await app.dropPin(toPoint(0), { photos: [buildPhotoFile('kerb.jpg')] });
  await renderApp(app);
  await pressButton(/^Me\b/);
  await pressButton(/^Uploads/);
  expect(screen.getByText(/The disk is full/)).toBeOnTheScreen();
});
