import { fromLineString, type Trail } from '@evenway/core';
import type { TFunction } from 'i18next';
import { createImage } from '../../support/builders.ts';
import type { Evenway } from './launch.ts';
import type { Phone } from './phone.ts';
import {
  chooseFile,
  fillField,
  openTrail,
  selectRadio,
  waitForTracking,
  walkTrailSection,
} from './walkActions.ts';

export interface TourContext {
  evenway: Evenway;
  phone: Phone;
  t: TFunction;
  /** Starts at the city hall, with a review and another user's obstacle pin 70 m along. */
  trail: Trail;
  /** Waits until `expectedText` is visible, then inspects the screen. */
  inspect(screenName: string, expectedText: string | RegExp): Promise<void>;
}

const pressFirstButton = (phone: Phone, partialName: string) =>
  phone.page.getByRole('button', { name: partialName }).first().click();

async function tourSignIn({ evenway, phone, t, inspect }: TourContext) {
  const email = `tour-${crypto.randomUUID()}@example.com`;
  await inspect('sign-in', t('signIn.start'));
  await phone.pressButton(t('signIn.start'));
  await phone.pressButton(t('signIn.email.send'));
  await inspect('email', t('problems.email'));
  await fillField(phone, t('signIn.email.label'), email);
  await phone.pressButton(t('signIn.email.send'));
  await inspect('code', t('signIn.code.resend'));
  await fillField(
    phone,
    t('signIn.code.label'),
    await evenway.inbox.nextCode(email),
  );
  await phone.page.keyboard.press('Enter');
  await inspect('welcome', t('signIn.welcome.profile'));
}

async function tourMap({ phone, t, trail, inspect }: TourContext) {
  await inspect('map', trail.name);
  await phone.page.getByLabel(t('map.filter.length'), { exact: true }).click();
  await inspect('length-filter', t('map.filter.lengthQuestion'));
  await selectRadio(phone, t('map.filter.anyLength'));
  await phone.page.getByLabel(t('map.search.label')).fill('lotus');
  await inspect('place-search', 'Lotus Pond');
  await pressFirstButton(phone, 'Lotus Pond,');
  await inspect(
    'map-near-place',
    t('map.fromPlace', { name: 'Lotus Pond', distance: '' }),
  );
  await phone.pressButton(t('map.strip.nearMe'));
  await pressFirstButton(phone, t('map.list.open'));
  await inspect('map-list', t('map.list.landmarks'));
  await openTrail(phone, trail);
  await inspect('trail-detail', t('trail.facts.title'));
  await phone.pressButton(t('common.moreFor', { subject: trail.name }));
  await inspect('trail-menu', t('trail.exportGpx'));
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('trail.shareToFeed'));
  await inspect('share-post', t('feed.share.audience'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('reviews.write'));
  await inspect('write-review', t('reviews.stars.label'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('reviews.seeAll'));
  await inspect('reviews', 'Smooth and wide');
  await phone.pressButton(t('common.back'));
  await pressFirstButton(phone, `${t('terms.category.obstacle')} ·`);
  await inspect('pin-detail', t('pins.thread.addHint'));
  await phone.pressButton(
    t('common.moreFor', { subject: t('terms.category.obstacle') }),
  );
  await phone.pressButton(t('common.report'));
  await inspect('report', t('reports.reasonLabel'));
}

async function tourWalk({ phone, t, trail, inspect }: TourContext) {
  await openTrail(phone, trail);
  await phone.pressButton(t('trail.startWalk'));
  await waitForTracking(phone, t('walk.signal.searching'));
  await walkTrailSection(phone, trail, 0, 40);
  await inspect('walk', t('walk.toEnd'));
  await phone.pressButton(t('walk.listHazards'));
  await inspect('walk-list', t('walk.list.ahead'));
  await phone.pressButton(t('common.close'));
  await walkTrailSection(phone, trail, 40, 120);
  await inspect('walk-question', t('pins.vote.question'));
  await phone.pressButton(t('map.dropPin'));
  await chooseFile(phone, t('common.photo.library'), {
    name: 'kerb.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await inspect('drop-pin', t('pins.photos.counter', { used: 1, max: 3 }));
  await phone.pressButton(t('common.back'));
  await inspect('leave-dialog', t('common.leave.title'));
  await phone.pressButton(t('common.discard'));
  await phone.pressButton(t('walk.finish'));
  await inspect('finish-dialog', t('walk.end.follow.title'));
  await phone.pressButton(t('walk.end.follow.save'));
  await inspect('summary', t('walk.summary.newBadge'));
}

async function tourRecording({ phone, t, trail, inspect }: TourContext) {
  await phone.pressButton(t('map.record'));
  await waitForTracking(phone, t('walk.signal.searching'));
  await walkTrailSection(phone, trail, 0, 190);
  await phone.setSwitches({ offline: true });
  await inspect('record', t('walk.offline'));
  await phone.relaunchApp();
  await inspect('resume-dialog', t('walk.end.interrupted.title'));
  await phone.pressButton(t('walk.end.record.save'));
  await fillField(phone, t('trailForm.name'), 'Level way to the pond');
  await selectRadio(phone, t('terms.visibility.friends'));
  await selectRadio(phone, new RegExp(`^${t('trailForm.trim.hide')}`));
  await inspect('trail-form', t('trailForm.trim.startM'));
  await phone.pressButton(t('common.save'));
  await inspect('summary-offline', t('walk.summary.notSynced'));
  await phone.pressButton(t('walk.summary.backToMap'));
  await inspect('map-offline', t('common.offline'));
  await phone.openTab(t('common.tabs.Me'));
  await pressFirstButton(phone, t('me.uploads.title'));
  await inspect('uploads', t('me.uploads.offline'));
}

async function tourSocial({ phone, t, inspect }: TourContext) {
  await phone.openTab(t('common.tabs.Feed'));
  await inspect('feed', 'An easy morning');
  await phone.openTab(t('common.tabs.Friends'));
  await inspect('friends', t('friends.accept.label'));
  await phone.getText(t('friends.accept.label')).click();
  // The confirmation appears before the ranking and the lists are refetched.
  await phone.page.getByRole('listitem').getByText('Neighbour 2').waitFor();
  await phone.page
    .getByText(t('friends.accept.label'), { exact: true })
    .waitFor({ state: 'detached' });
  await inspect(
    'friend-accepted',
    t('friends.accept.success', { nickname: 'Neighbour 2' }),
  );
  await phone.page.getByLabel(t('friends.search.label')).fill('Neigh');
  await inspect('friend-search', t('friends.request.label'));
}

async function tourAccount({ phone, t, trail, inspect }: TourContext) {
  const goBack = () => phone.pressButton(t('common.back'));
  await phone.openTab(t('common.tabs.Me'));
  await inspect('me', t('me.stats.lifetime'));
  await pressFirstButton(phone, t('me.badges.pins10.title'));
  await inspect('badge-dialog', t('me.badges.pins10.description'));
  await phone.pressButton(t('common.close'));
  await pressFirstButton(phone, t('me.editProfile'));
  await inspect('edit-profile', t('common.photo.library'));
  await goBack();
  await pressFirstButton(phone, t('me.trails.title'));
  await inspect('my-trails', 'My own trail');
  await pressFirstButton(phone, t('me.trails.importGpx'));
  const points = fromLineString(trail.path).map(
    ({ lat, lng }) => `<rtept lat="${lat}" lon="${lng}"/>`,
  );
  await chooseFile(phone, new RegExp(`^${t('trailForm.gpx.pick')}`), {
    name: 'route.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(`<gpx><rte>${points.join('')}</rte></gpx>`),
  });
  await inspect('import-gpx', t('trailForm.gpx.choose'));
  await goBack();
  await goBack();
  await phone.pressButton(t('me.walks.title'));
  await inspect('my-walks', trail.name);
  await pressFirstButton(phone, trail.name);
  await inspect('past-walk', t('me.pastWalk.privacy'));
  await goBack();
  await goBack();
  await pressFirstButton(phone, t('me.pins.title'));
  await inspect('my-pins', t('terms.category.noRamp'));
  await goBack();
  await pressFirstButton(phone, t('me.saved.title'));
  await inspect('saved-trails', trail.name);
  await goBack();
  await pressFirstButton(phone, t('preferences.title'));
  await inspect('settings', t('preferences.theme.label'));
  await phone.pressButton(t('preferences.deletion.label'));
  await inspect('delete-account-dialog', t('preferences.deletion.title'));
}

/** Together, these visit every screen and every kind of dialog. */
export const SCREEN_TOURS = {
  signIn: tourSignIn,
  map: tourMap,
  walk: tourWalk,
  recording: tourRecording,
  social: tourSocial,
  account: tourAccount,
};
