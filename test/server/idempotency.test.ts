import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  allocatePosition,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
  createImage,
  createPin,
  formatRefusal,
  getIds,
  importTrail,
  runConcurrently,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const position = allocatePosition();
const line = buildEastwardLine(position);
const otherUser = await server.signUp();
const { id: pinId } = await createPin(otherUser, allocatePosition());

const INPUT_BUILDERS = {
  createTrail: () => buildTrailInput(line),
  uploadWalk: () => buildWalkInput(line),
  createPin: () => buildPinInput(position),
  commentOnPin: () => ({ id: randomUUID(), pinId, body: 'Still blocked' }),
};

for (const [callName, table, userColumn] of [
  ['createTrail', 'trail', 'owner_id'],
  ['uploadWalk', 'walk', 'user_id'],
  ['createPin', 'pin', 'author_id'],
  ['commentOnPin', 'pin_comment', 'author_id'],
] as const) {
  test(`${callName}: 20 concurrent duplicates store one row and get equal replies`, async () => {
    const user = await server.signUp();
    const input = INPUT_BUILDERS[callName]();
    const replies = await runConcurrently(20, () => user.call(callName, input));
    replies.forEach(reply => assert.deepEqual(reply, replies[0]));
    const rows = await server.sql(
      `SELECT id FROM ${table} WHERE ${userColumn} = $1`,
      [user.id],
    );
    assert.deepEqual(getIds(rows), [input.id]);
  });

  test(`${callName}: another user's id gets 409`, async () => {
    const user = await server.signUp();
    const input = INPUT_BUILDERS[callName]();
    await user.call(callName, input);
    const refusal = await otherUser.refusal(callName, input);
    assert.equal(formatRefusal(refusal), '409 idTaken');
  });
}

for (const [createCall, deleteCall, idField] of [
  ['createTrail', 'deleteTrail', 'trailId'],
  ['uploadWalk', 'deleteWalk', 'walkId'],
  ['createPin', 'deletePin', 'pinId'],
] as const) {
  test(`${createCall}: a retry after deletion gets 410`, async () => {
    const user = await server.signUp();
    const input = INPUT_BUILDERS[createCall]();
    await user.call(createCall, input);
    await user.call(deleteCall, { [idField]: input.id });
    const refusal = await user.refusal(createCall, input);
    assert.equal(formatRefusal(refusal), '410 deleted');
  });

  test(`${deleteCall}: a retry succeeds`, async () => {
    const input = INPUT_BUILDERS[createCall]();
    await otherUser.call(createCall, input);
    await otherUser.call(deleteCall, { [idField]: input.id });
    assert.ok((await otherUser.send(deleteCall, { [idField]: input.id })).ok);
  });
}

test('uploadWalk: a retry returns the badges that the walk earned', async () => {
  const user = await server.signUp();
  const input = buildWalkInput(line);
  await user.call('uploadWalk', input);
  const { newBadges } = await user.call('uploadWalk', input);
  assert.deepEqual(newBadges, ['firstWalk']);
});

test('uploadPhoto: 20 concurrent duplicates store one photo', async () => {
  const input = { id: randomUUID() };
  const file = await createImage().jpeg().toBuffer();
  const replies = await runConcurrently(20, () =>
    otherUser.call('uploadPhoto', input, { file }),
  );
  assert.equal(new Set(replies.map(({ url }) => url)).size, 1);
  assert.equal((await server.sql('SELECT name FROM photo')).length, 1);
});

test('saveTrail: 20 concurrent duplicates save the trail once', async () => {
  const { id: trailId } = await importTrail(otherUser, line);
  await runConcurrently(20, () => otherUser.call('saveTrail', { trailId }));
  const { trails } = await otherUser.call('savedTrails');
  assert.deepEqual(getIds(trails), [trailId]);
});
