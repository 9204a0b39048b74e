import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { distanceM, fromLineString, offsetBy } from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildTrailInput,
  buildWalkInput,
} from './builders.ts';
import {
  signUp,
  type ContractTarget,
  type ContractUser,
} from './contractSuiteTarget.ts';

const getNames = ({ trails }: { trails: { name: string }[] }) =>
  trails.map(({ name }) => name);

async function uploadRecording(user: ContractUser, lengthM: number) {
  const start = allocatePosition();
  const { walk } = await user.call(
    'uploadWalk',
    buildWalkInput(buildEastwardLine(start, lengthM)),
  );
  const trailInput = buildTrailInput(buildEastwardLine(start), {
    path: undefined,
    walkId: walk.id,
    tags: ['stepFree'],
  });
  return { start, trailInput };
}

async function createSearchFixtures(owner: ContractUser) {
  const origin = allocatePosition();
  const buildLine = (northM: number) =>
    buildEastwardLine(offsetBy(origin, 0, northM));
  for (const input of [
    buildTrailInput(buildLine(100), { name: 'Near', tags: ['paved'] }),
    buildTrailInput(buildLine(150), {
      name: 'Private',
      visibility: 'private',
    }),
    buildTrailInput(buildLine(900), {
      name: 'Step-free',
      tags: ['stepFree', 'paved'],
    }),
    buildTrailInput(buildLine(3200), { name: 'Far' }),
  ]) {
    await owner.call('createTrail', input);
  }
  return origin;
}

export function defineTrailTests(target: ContractTarget): void {
  it('returns the stored walk and its badges for a repeated upload', async () => {
    const user = await signUp(target);
    const input = buildWalkInput(buildEastwardLine(allocatePosition(), 300));
    const reply = await user.call('uploadWalk', input);
    assert.equal(reply.walk.distanceM, 300);
    assert.deepEqual(reply.newBadges, ['firstWalk']);
    // After a crash while deleting an uploaded journal, the retry has no fixes.
    assert.deepEqual(
      await user.call('uploadWalk', { ...input, segments: [] }),
      reply,
    );
  });

  it("rejects a walk with another user's id", async () => {
    const owner = await signUp(target);
    const otherUser = await signUp(target);
    const input = buildWalkInput(buildEastwardLine(allocatePosition(), 20));
    await owner.call('uploadWalk', input);
    assert.equal(await otherUser.getError('uploadWalk', input), '409 idTaken');
  });

  it('stores a walk without its trailId if the trail is unknown', async () => {
    const user = await signUp(target);
    const input = buildWalkInput(buildEastwardLine(allocatePosition(), 20), {
      trailId: randomUUID(),
    });
    assert.equal((await user.call('uploadWalk', input)).walk.trailId, null);
  });

  it('rejects a trail from a recording under 100 m', async () => {
    const user = await signUp(target);
    const { trailInput } = await uploadRecording(user, 50);
    assert.equal(
      await user.getError('createTrail', trailInput),
      '400 recordingTooShort',
    );
  });

  it('creates a trail from a recording idempotently', async () => {
    const user = await signUp(target);
    const { trailInput } = await uploadRecording(user, 200);
    const reply = await user.call('createTrail', trailInput);
    const { lengthM, estMinutes, verdict } = reply.trail;
    assert.deepEqual(
      { lengthM, estMinutes, verdict },
      { lengthM: 200, estMinutes: 5, verdict: 'suits' },
    );
    assert.deepEqual(reply.newBadges, ['firstTrail']);
    assert.deepEqual(await user.call('createTrail', trailInput), reply);
  });

  it('omits the trimmed start from the path', async () => {
    const user = await signUp(target);
    const { start, trailInput } = await uploadRecording(user, 300);
    const { trail } = await user.call('createTrail', {
      ...trailInput,
      trim: { startM: 100, endM: 0 },
    });
    assert.equal(
      Math.round(distanceM(start, fromLineString(trail.path)[0])),
      100,
    );
  });

  it('lists visible trails within 3 km, step-free first', async () => {
    const origin = await createSearchFixtures(await signUp(target));
    const viewer = await signUp(target);
    assert.deepEqual(
      getNames(await viewer.call('nearbyTrails', { ...origin, tags: [] })),
      ['Step-free', 'Near'],
    );
  });

  it('requires every tag in the filter', async () => {
    const user = await signUp(target);
    const origin = await createSearchFixtures(user);
    const reply = await user.call('nearbyTrails', {
      ...origin,
      tags: ['paved', 'stepFree'],
    });
    assert.deepEqual(getNames(reply), ['Step-free']);
  });

  it('lists visible trails in a bbox', async () => {
    const bbox = buildBbox(
      await createSearchFixtures(await signUp(target)),
      400,
    );
    const viewer = await signUp(target);
    assert.deepEqual(getNames(await viewer.call('trailsInView', { bbox })), [
      'Near',
    ]);
  });

  async function createSavedTrail() {
    const owner = await signUp(target);
    const user = await signUp(target);
    const { trail } = await owner.call(
      'createTrail',
      buildTrailInput(buildEastwardLine(allocatePosition())),
    );
    await user.call('saveTrail', { trailId: trail.id });
    return { owner, user, trailId: trail.id };
  }

  it('lists a saved trail until it is unsaved', async () => {
    const { user, trailId } = await createSavedTrail();
    assert.deepEqual(getNames(await user.call('savedTrails', {})), [
      'Riverside walk',
    ]);
    await user.call('unsaveTrail', { trailId });
    assert.deepEqual(getNames(await user.call('savedTrails', {})), []);
  });

  it('lets only the owner delete a trail', async () => {
    const { user, trailId } = await createSavedTrail();
    assert.equal(
      await user.getError('deleteTrail', { trailId }),
      '403 notYours',
    );
  });

  it('hides a deleted trail from a user who saved it', async () => {
    const { owner, user, trailId } = await createSavedTrail();
    await owner.call('deleteTrail', { trailId });
    assert.deepEqual(getNames(await user.call('savedTrails', {})), []);
    assert.equal(await user.getError('trail', { trailId }), '404 notFound');
  });
}
