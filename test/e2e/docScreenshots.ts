// Writes the pictures in docs/images, from the app running on the sample town.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIR } from '../../dev/environment.ts';
import { SAMPLE_TRAILS } from '../../dev/sampleTown/walkways.ts';
import { launchEvenway } from './support/launch.ts';
import {
  createPinAt,
  getTrailPoint,
  openTrail,
  selectRadio,
  walkTrailSection,
} from './support/walkActions.ts';

const OUTPUT_DIRECTORY = join(PROJECT_DIR, 'docs', 'images');
const IMAGE_LOAD_DELAY_MS = 3000;
const IMAGES = {
  overview: ['map', 'trail', 'walk', 'feed'],
  find: ['signIn', 'map', 'list', 'trail'],
  walk: ['walk', 'question', 'dropPin', 'summary'],
  social: ['feed', 'friends', 'me', 'settings'],
};

const evenway = await launchEvenway();
const screenshotPaths = new Map<string, string>();

async function captureScreens() {
  const user = await evenway.signUp({
    nickname: 'Sample User',
    mobilityProfile: 'wheelchair',
  });
  await fetch(`${evenway.url}/dev/neighbours/${user.id}`, { method: 'PUT' });
  for (const { id } of (await user.call('friends', {})).incoming) {
    await user.call('acceptFriend', { requestId: id });
  }
  const trail = await evenway.findTrail(user, SAMPLE_TRAILS.fromHall);
  await createPinAt(
    await evenway.signUp(),
    getTrailPoint(trail, 200),
    'construction',
  );

  const display = {
    deviceScaleFactor: 1.5,
    viewport: { width: 390, height: 800 },
  };
  let phone = await evenway.openPhone(display);
  async function captureScreen(name: string, expectedText: string) {
    await phone.getText(expectedText).first().waitFor();
    await phone.page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
    screenshotPaths.set(name, await phone.takeScreenshot(`docs-${name}`));
  }

  await captureScreen('signIn', 'Sign in with e-mail');
  phone = await evenway.openPhone({ user, ...display });
  await captureScreen('map', trail.name);
  await phone.pressButton(/^List/);
  await captureScreen('list', 'On the map');
  await openTrail(phone, trail);
  await captureScreen('trail', 'Start walk');
  await phone.pressButton('Start walk');
  await walkTrailSection(phone, trail, 0, 160);
  await captureScreen('walk', 'Construction reported');
  await walkTrailSection(phone, trail, 160, 270);
  await captureScreen('question', 'Still there?');
  await phone.pressButton('Still there');
  await phone.pressButton('Drop pin');
  await selectRadio(phone, 'Step');
  await captureScreen('dropPin', 'The pin goes where you are');
  await phone.pressButton('Back');
  await phone.pressButton('Discard');
  await walkTrailSection(phone, trail, 270, trail.lengthM);
  await phone.getText('You’ve reached the end').waitFor();
  await phone.pressButton('Finish');
  await captureScreen('summary', 'New badge');
  await phone.pressButton('Back to the map');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.openTab('Friends');
  await captureScreen('friends', 'This week’s ranking');
  await phone.openTab('Feed');
  await captureScreen('feed', 'Sample Pram');
  await phone.openTab('Me');
  await captureScreen('me', 'This week');
  await phone.pressButton('Settings');
  await captureScreen('settings', 'Theme');
}

try {
  await captureScreens();
} finally {
  await evenway.close();
}
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [imageName, screenNames] of Object.entries(IMAGES)) {
  const paths = screenNames.map(name => screenshotPaths.get(name)!);
  await sharp(paths, {
    join: { across: paths.length, shim: 12, background: 'lightgrey' },
  })
    .webp({ quality: 82 })
    .toFile(join(OUTPUT_DIRECTORY, `${imageName}.webp`));
}
