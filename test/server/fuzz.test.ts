import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { calls, type CallName } from '@evenway/core';
import fc from 'fast-check';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
  createImage,
  createPin,
  importTrail,
  postComment,
  uploadPhoto,
} from '../support/builders.ts';
import { signUpUsers } from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_PER_CALL = Number(process.env.FUZZ_REQUESTS ?? 60);

const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  1e-300,
  5e-324,
];
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  '%',
  '\\',
  "'; --",
  '{a,b}',
  '$t(x) {{y}}',
  '<b>',
  '\r\n',
  '__proto__',
  'NaN',
  '1e999',
  '\uFDFA'.repeat(16),
  '🦽'.repeat(40),
  'x'.repeat(3000),
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999-23:59',
  '2026-02-30T00:00:00Z',
];
const DEEP_ARRAY = JSON.parse('['.repeat(100) + ']'.repeat(100));

const mutationArbitrary = fc.record({
  fieldIndex: fc.nat(),
  /** A value of the original type often passes validation and so reaches the SQL. */
  keepsType: fc.boolean(),
  number: fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double()),
  string: fc.oneof(
    fc.constantFrom(...EDGE_STRINGS),
    fc.string({ unit: 'binary' }),
  ),
  anyValue: fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      DEEP_ARRAY,
      ...EDGE_NUMBERS,
      ...EDGE_STRINGS,
    ),
    fc.jsonValue({ maxDepth: 3 }),
  ),
});

/** Returns `[container, key]` for every value in `container`, at any depth. */
function listFields(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [container, key],
    ...(value && typeof value === 'object' ? listFields(value) : []),
  ]);
}

function mutateInput(validInput, mutations) {
  const input = structuredClone(validInput);
  const fields = listFields(input);
  for (const mutation of mutations) {
    const [container, key] = fields[mutation.fieldIndex % fields.length];
    const type = typeof container[key];
    container[key] =
      mutation.keepsType && type in mutation
        ? mutation[type]
        : structuredClone(mutation.anyValue);
  }
  return input;
}

function corruptFile(validFile: Buffer, mutations) {
  const file = Buffer.from(validFile);
  for (const { fieldIndex, string } of mutations) {
    file.write(string, fieldIndex % file.length);
  }
  return file;
}

const VALID_FILES = {
  uploadPhoto: await createImage().jpeg().toBuffer(),
  readGpx: Buffer.from(
    '<gpx><trk><name>Park</name><trkseg><trkpt lat="37.5" lon="127"/><trkpt lat="37.501" lon="127"/></trkseg></trk></gpx>',
  ),
};

const server = await startTestServer();
after(server.close);

/** Creates a user with one of each resource, and a valid input of `callName` that refers to them. */
async function createFixture(callName: CallName) {
  const [user, requester, stranger] = await signUpUsers(server, 3);
  const position = allocatePosition();
  const line = buildEastwardLine(position, 150);
  const { walk } = await user.call('uploadWalk', buildWalkInput(line));
  const { id: trailId } = await importTrail(user, line);
  const { id: otherTrailId } = await importTrail(stranger, line);
  const { id: pinId } = await createPin(user, position);
  const { comment } = await postComment(user, pinId, 'none', 'High kerb');
  const { post } = await user.call('createPost', { id: randomUUID(), trailId });
  const { request } = await requester.call('requestFriend', {
    userId: user.id,
  });
  const photoUrl = await uploadPhoto(user);
  await server.anonymous.call('requestCode', { email: user.email });

  const valuesByField = {
    ...buildWalkInput(line, { trailId }),
    ...buildTrailInput([line[0], line[8], line[15]], {
      tags: ['paved'],
      trim: { startM: 1, endM: 1 },
    }),
    ...buildPinInput(position, {
      accuracyM: 5,
      photoUrls: [],
      createdAt: walk.startedAt,
    }),
    segments: [
      buildWalkInput(line).segments[0].filter((_, index) => index % 50 === 0),
    ],
    email: user.email,
    code: await server.inbox.nextCode(user.email),
    refreshToken: user.refreshToken,
    nickname: user.nickname,
    mobilityProfile: 'pram',
    avatarUrl: photoUrl,
    url: photoUrl,
    token: 'push-token',
    platform: 'ios',
    bbox: buildBbox(position),
    maxLengthM: 1000,
    q: 'walk',
    description: 'Level',
    note: 'High kerb',
    caption: 'Level',
    body: 'Level',
    rating: 4,
    cursor: '',
    reason: 'spam',
    target: 'trail',
    targetId: otherTrailId,
    trailId: callName === 'reviewTrail' ? otherTrailId : trailId,
    walkId: callName === 'createTrail' ? undefined : walk.id,
    pinId,
    commentId: comment.id,
    postId: post.id,
    requestId: request.id,
    userId: stranger.id,
  };
  const fieldNames = [
    ...Object.keys(calls[callName].input.shape),
    'unknownField',
  ];
  return {
    client: callName === 'cancelFriendRequest' ? requester : user,
    /** Each input has a new `id`, or the server would treat it as a retry. */
    buildInput: () =>
      Object.fromEntries(
        fieldNames.map(name => [
          name,
          name === 'id' ? randomUUID() : valuesByField[name],
        ]),
      ),
  };
}

for (const [callIndex, callName] of (
  Object.keys(calls) as CallName[]
).entries()) {
  test(`${callName} never responds with 5xx to generated input`, async () => {
    const { client, buildInput } = await createFixture(callName);
    const validFile = VALID_FILES[callName];
    await client.call(callName, buildInput(), { file: validFile });

    const samples = fc.sample(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }),
      {
        seed: SEED + callIndex,
        numRuns: REQUESTS_PER_CALL,
        unbiased: true,
      },
    );
    for (const mutations of samples) {
      const input = mutateInput(buildInput(), mutations);
      const file = validFile && corruptFile(validFile, mutations);
      const response = await client.send(callName, input, { file });
      const body = await response.text();
      assert.ok(
        response.status < 500,
        `${JSON.stringify(input)} got ${body}: ${server.logs.at(-2)}`,
      );
      assert.ok(response.ok || JSON.parse(body).error.message, body);
    }
  });
}
