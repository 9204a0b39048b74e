import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { LIVE_SIGNED_OUT } from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
} from './builders.ts';
import {
  createClient,
  signUp,
  type ContractTarget,
  type ContractUser,
} from './contractSuiteTarget.ts';
import { buildPhotoFile } from './samples.ts';

export function definePinTests(target: ContractTarget): void {
  async function createPin() {
    const author = await signUp(target);
    const input = { ...buildPinInput(allocatePosition()), note: 'Original' };
    await author.call('createPin', input);
    async function listNotes() {
      const { pins } = await author.call('pinsInView', {
        bbox: buildBbox(input),
      });
      return pins.map(({ note }) => note);
    }
    return { author, input, pinId: input.id, listNotes };
  }

  it('blocks a trail with a step pin until two different users resolve it', async () => {
    const { author, input, pinId } = await createPin();
    const otherUser = await signUp(target);
    const { trail } = await author.call(
      'createTrail',
      buildTrailInput(buildEastwardLine(input)),
    );
    async function resolveAndGetVerdict(user: ContractUser) {
      await user.call('commentOnPin', {
        id: randomUUID(),
        pinId,
        action: 'resolve',
      });
      return (await user.call('trail', { trailId: trail.id })).trail.verdict;
    }
    assert.equal(await resolveAndGetVerdict(author), 'blocked');
    assert.equal(await resolveAndGetVerdict(author), 'blocked');
    assert.equal(await resolveAndGetVerdict(otherUser), 'unknown');
    assert.equal(
      (await otherUser.call('pin', { pinId })).pin.status,
      'resolved',
    );
  });

  it('ignores changed fields in a repeated createPin', async () => {
    const { author, input, listNotes } = await createPin();
    await author.call('createPin', { ...input, note: 'Changed' });
    assert.deepEqual(await listNotes(), ['Original']);
  });

  it("updates a pin's note", async () => {
    const { author, pinId, listNotes } = await createPin();
    await author.call('updatePin', { pinId, note: 'Edited' });
    assert.deepEqual(await listNotes(), ['Edited']);
  });

  it('lets only the author delete a pin', async () => {
    const { author, pinId, listNotes } = await createPin();
    const otherUser = await signUp(target);
    assert.equal(
      await otherUser.getError('deletePin', { pinId }),
      '403 notYours',
    );
    await author.call('deletePin', { pinId });
    assert.deepEqual(await listNotes(), []);
  });

  it('returns 404 for deleting an unknown pin', async () => {
    const user = await signUp(target);
    assert.equal(
      await user.getError('deletePin', { pinId: randomUUID() }),
      '404 notFound',
    );
  });

  it('stores a pin without its trailId if the trail is unknown', async () => {
    const user = await signUp(target);
    const input = buildPinInput(allocatePosition(), { trailId: randomUUID() });
    assert.equal((await user.call('createPin', input)).pin.trailId, null);
  });

  it('uploads and attaches a photo idempotently', async () => {
    const { author, pinId } = await createPin();
    const id = randomUUID();
    for (let attempt = 0; attempt < 2; attempt++) {
      const { url } = await author.call(
        'uploadPhoto',
        { id },
        buildPhotoFile('a.jpg'),
      );
      const { pin } = await author.call('attachPinPhoto', { pinId, url });
      assert.deepEqual(pin.photoUrls, [url]);
    }
  });

  it('rejects an upload that is not an image', async () => {
    const user = await signUp(target);
    assert.equal(
      await user.getError(
        'uploadPhoto',
        {},
        buildPhotoFile('a.txt', 'text/plain'),
      ),
      '415 notAPhoto',
    );
  });

  it('broadcasts pin changes within the watched bbox', async t => {
    const subscriber = await signUp(target);
    const author = await signUp(target);
    const watchedPoint = allocatePosition();
    const socket = await subscriber.openSocket();
    t.after(socket.close);
    socket.send({ type: 'watch', bbox: buildBbox(watchedPoint) });
    // Messages are handled in order, so the second `ready` confirms the `watch`.
    socket.send({ type: 'auth', token: subscriber.accessToken });
    await socket.waitForEvent('ready');
    await socket.waitForEvent('ready');

    await author.call('createPin', buildPinInput(allocatePosition()));
    const { pin } = await author.call('createPin', buildPinInput(watchedPoint));
    assert.deepEqual((await socket.waitForEvent('pin')).pin, pin);
    await author.call('commentOnPin', {
      id: randomUUID(),
      pinId: pin.id,
      body: 'Steep',
    });
    assert.equal((await socket.waitForEvent('comment')).comment.body, 'Steep');
    await author.call('deletePin', { pinId: pin.id });
    assert.equal((await socket.waitForEvent('pinRemoved')).pinId, pin.id);
  });

  it('closes a socket with an invalid token', async () => {
    const socket = await createClient(target, 'invalid-token').openSocket();
    assert.equal((await socket.waitForEvent('close')).code, LIVE_SIGNED_OUT);
  });
}
