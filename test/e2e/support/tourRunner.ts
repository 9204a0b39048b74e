import { fromLineString, type Language } from '@evenway/core';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../../dev/apiUser.ts';
import { sampleSpot } from '../../../dev/sampleTown/spots.ts';
import { SAMPLE_TRAILS } from '../../../dev/sampleTown/walkways.ts';
import { createI18n } from '../../../mobile/src/i18n/createI18n.ts';
import { buildTrailInput, buildWalkInput } from '../../support/builders.ts';
import { createPost, makeFriends } from '../../support/socialBuilders.ts';
import type { Evenway } from './launch.ts';
import type { Phone, PhoneOptions } from './phone.ts';
import { SCREEN_TOURS } from './screenTours.ts';
import { createPinAt, getTrailPoint } from './walkActions.ts';

export type TourName = keyof typeof SCREEN_TOURS;
export const TOUR_NAMES = Object.keys(SCREEN_TOURS) as TourName[];

const NEIGHBOUR_COUNT = 5;

/** Creates the data that the tours display, and returns the function that runs one. */
export async function createTourRunner(evenway: Evenway) {
  const neighbours: ApiUser[] = [];
  for (let number = 1; number <= NEIGHBOUR_COUNT; number++) {
    neighbours.push(await evenway.signUp({ nickname: `Neighbour ${number}` }));
  }
  const [friend, requester] = neighbours;
  const trail = await evenway.findTrail(friend, SAMPLE_TRAILS.fromHall);
  const trailId = trail.id;
  const points = fromLineString(trail.path);
  for (const neighbour of neighbours) {
    await neighbour.call('reviewTrail', {
      trailId,
      rating: 4,
      body: 'Smooth and wide',
    });
  }
  await createPost(friend, trailId, { caption: 'An easy morning', rating: 5 });
  const pin = await createPinAt(friend, getTrailPoint(trail, 70), 'obstacle');
  await requester.call('commentOnPin', {
    id: randomUUID(),
    pinId: pin.id,
    action: 'resolve',
    body: 'The bins were gone this morning.',
  });

  async function createTourUser(tourName: TourName) {
    const user = await evenway.signUp({ mobilityProfile: 'wheelchair' });
    await makeFriends(friend, user);
    await requester.call('requestFriend', { userId: user.id });
    if (tourName === 'account') {
      await user.call('uploadWalk', buildWalkInput(points, { trailId }));
      await user.call(
        'createTrail',
        buildTrailInput(points, {
          name: 'My own trail',
          visibility: 'private',
        }),
      );
      await user.call('saveTrail', { trailId });
      await createPinAt(
        user,
        sampleSpot(evenway.cityHall, 'farDistrict'),
        'noRamp',
      );
    }
    return user;
  }

  /** Returns what `auditScreen` found on each screen, prefixed with the screen's name. */
  return async function runTour(
    tourName: TourName,
    { language, ...phoneOptions }: PhoneOptions & { language: Language },
    auditScreen: (phone: Phone, screenName: string) => Promise<string[]>,
  ) {
    const user =
      tourName === 'signIn' ? undefined : await createTourUser(tourName);
    const phone = await evenway.openPhone({
      user,
      locale: language,
      ...phoneOptions,
    });
    const findings: string[] = [];
    await SCREEN_TOURS[tourName]({
      evenway,
      phone,
      trail,
      t: createI18n().getFixedT(language),
      async inspect(screenName, expectedText) {
        await phone.getText(expectedText).first().waitFor();
        for (const finding of await auditScreen(phone, screenName)) {
          findings.push(`${screenName}: ${finding}`);
        }
      },
    });
    return findings;
  };
}
