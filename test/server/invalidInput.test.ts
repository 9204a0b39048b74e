import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { after, test } from 'node:test';
import {
  calls,
  MAX_BODY_BYTES,
  MAX_TRAIL_POINTS,
  MAX_WALK_FIXES,
  type CallName,
  type CallSpec,
} from '@evenway/core';
import { checkInput } from '../../server/src/middleware/validation.ts';
import {
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
  CITY_HALL,
  formatRefusal,
  importTrail,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const user = await server.signUp();

const line = buildEastwardLine(CITY_HALL);
const pin = buildPinInput(CITY_HALL);
const trail = buildTrailInput(line);
const walk = buildWalkInput(line);
const [[fix]] = walk.segments;
const buildPath = (coordinates: unknown[]) => ({
  type: 'LineString',
  coordinates,
});

for (const [description, callName, input, expectedMessage] of [
  [
    'a latitude of 999',
    'nearbyTrails',
    { lat: 999, lng: 0 },
    /^lat: .*-90 to 90/,
  ],
  [
    'an empty latitude',
    'nearbyTrails',
    { lat: '', lng: 0 },
    /^lat: .*-90 to 90/,
  ],
  ['a missing longitude', 'nearbyTrails', { lat: 0 }, /^lng: .*-180 to 180/],
  [
    'a latitude in quotes',
    'createPin',
    { ...pin, lat: '37.5' },
    /^lat: .*type number/,
  ],
  ['a numeric note', 'createPin', { ...pin, note: 5 }, /^note: .*type string/],
  ['a null latitude', 'createPin', { ...pin, lat: null }, /^lat: .*-90 to 90/],
  [
    'a misspelt category',
    'createPin',
    { ...pin, category: 'no ramp' },
    /one of: step, .*noRamp/,
  ],
  [
    'a time without an offset',
    'uploadWalk',
    { ...walk, startedAt: '2026-03-01T09:00:00' },
    /^startedAt: .*UTC offset/,
  ],
  [
    'fix times in seconds',
    'uploadWalk',
    {
      ...walk,
      segments: [
        walk.segments[0].map(item => ({ ...item, timeMs: item.timeMs / 1000 })),
      ],
    },
    /^segments: .*milliseconds/,
  ],
  [
    'a bbox of three numbers',
    'trailsInView',
    { bbox: '1,2,3' },
    /west,south,east,north/,
  ],
  [
    'an inverted bbox',
    'pinsInView',
    { bbox: '3,4,1,2' },
    /west,south,east,north/,
  ],
  ['an id that is no UUID', 'trail', { trailId: '42' }, /^trailId: .*UUID/],
  [
    'a malformed cursor',
    'myTrails',
    { cursor: 'page 2' },
    /^cursor: .*nextCursor/,
  ],
  [
    'a five-digit code',
    'signIn',
    { email: user.email, code: '12345' },
    /six digits/,
  ],
  [
    'an address with a line break',
    'requestCode',
    { email: 'a@example.com\nBcc: b@example.com' },
    /name@example/,
  ],
  [
    'an unknown tag',
    'createTrail',
    { ...trail, tags: ['flat'] },
    /one of: stepFree/,
  ],
  [
    'a blank name',
    'createTrail',
    { ...trail, name: '   ' },
    /3 to 40 characters/,
  ],
  [
    'a note of 201 characters',
    'createPin',
    { ...pin, note: '턱'.repeat(201) },
    /200 characters/,
  ],
  [
    'a NUL in a note',
    'createPin',
    { ...pin, note: 'a\0b' },
    /broken character/,
  ],
  [
    'an accuracy of 101 m',
    'createPin',
    { ...pin, accuracyM: 101 },
    /100 m or better/,
  ],
  [
    'a finished walk without endedAt',
    'uploadWalk',
    { ...walk, endedAt: null },
    /needs an end time/,
  ],
  [
    'too many fixes',
    'uploadWalk',
    { ...walk, segments: [Array(MAX_WALK_FIXES + 1).fill(fix)] },
    /up to 100000/,
  ],
  [
    'too many points',
    'createTrail',
    { ...trail, path: buildPath(Array(MAX_TRAIL_POINTS + 1).fill([1, 2])) },
    /2 to 50000/,
  ],
] as const) {
  test(`${callName} explains ${description}`, async () => {
    const refusal = await user.refusal(callName, input);
    assert.equal(formatRefusal(refusal), '400 invalid');
    assert.match(refusal.message, expectedMessage);
  });
}

test('null in an optional field is accepted by every call', () => {
  const id = pin.id;
  const requiredFields = {
    ...walk,
    ...pin,
    ...trail,
    trailId: id,
    pinId: id,
    targetId: id,
    target: 'pin',
    reason: 'spam',
    rating: 4,
    action: 'confirm',
    body: 'Still there',
  };
  for (const [callName, { method, input }] of Object.entries<CallSpec>(calls)) {
    const optionalNames = Object.keys(input.shape).filter(
      name =>
        name !== 'path' &&
        name !== 'endedAt' &&
        input.shape[name].safeParse(undefined).success,
    );
    for (const name of method === 'GET' ? [] : optionalNames) {
      assert.doesNotThrow(
        () => checkInput(input, { ...requiredFields, [name]: null }),
        `${callName}.${name}`,
      );
    }
  }
});

test('a trail sent with nulls gets the defaults, including private', async () => {
  const nulls = {
    description: null,
    tags: null,
    visibility: null,
    walkId: null,
  };
  const { description, tags, visibility } = await importTrail(
    user,
    line,
    nulls,
  );
  assert.deepEqual([description, tags, visibility], ['', [], 'private']);
});

test('a validation message follows Accept-Language', async () => {
  const { message } = await user.refusal(
    'nearbyTrails',
    { lat: 999, lng: 0 },
    { language: 'ko' },
  );
  assert.match(message, /위도/);
});

test('validation of a long array stops at its first invalid item', () => {
  const repeatItem = (item: unknown) => Array(1000).fill(item);
  for (const [callName, input] of [
    ['uploadWalk', { ...walk, segments: repeatItem([{}]) }],
    ['uploadWalk', { ...walk, segments: [repeatItem({ ...fix, lat: 91 })] }],
    ['createTrail', { ...trail, tags: repeatItem(1) }],
    ['createTrail', { ...trail, path: buildPath(repeatItem([0, 91])) }],
    ['createTrail', { ...trail, path: buildPath([repeatItem('')]) }],
  ] as const) {
    const { issues } = calls[callName].input.safeParse(input).error!;
    assert.ok(
      issues.length < 10,
      `${issues.length} issues at ${issues[0].path}`,
    );
  }
});

const JSON_HEADERS = {
  Authorization: `Bearer ${user.accessToken}`,
  'Content-Type': 'application/json',
};

async function postBody(path: string, body: string, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { ...JSON_HEADERS, ...headers },
    body,
  });
  const { error } = await response.json();
  return formatRefusal({ status: response.status, code: error.code });
}

for (const [description, path, body, expected] of [
  ['truncated JSON', '/pins', '{"id":', '400 badJson'],
  ['a JSON array', '/pins', '[]', '400 badJson'],
  ['JSON null', '/pins', 'null', '400 badJson'],
  ['an empty body', '/pins', '', '400 invalid'],
  [
    'a body over 32 kB',
    '/pins',
    ' '.repeat(MAX_BODY_BYTES + 1),
    '413 tooLarge',
  ],
  ['deeply nested JSON', '/walks', '['.repeat(1e6), '400 tooDeep'],
  [
    'JSON with too many values',
    '/walks',
    `[${'1,'.repeat(1e6)}1]`,
    '413 tooManyValues',
  ],
  [
    'a malformed escape in the path',
    '/pins/%E0%A4/comments',
    '{}',
    '400 badRequest',
  ],
  ['an unknown path', '/routes', '{}', '404 noSuchCall'],
]) {
  test(`${description} gets ${expected}`, async () => {
    assert.equal(await postBody(path, body), expected);
  });
}

test('a body of another content type gets 400 badJson', async () => {
  const headers = { 'Content-Type': 'text/plain' };
  assert.equal(
    await postBody('/pins', JSON.stringify(pin), headers),
    '400 badJson',
  );
});

for (const path of ['/pins', '/walks', '/media', '/gpx']) {
  test(`${path} rejects an excessive Content-Length without waiting for the body`, async t => {
    const upload = request(server.url + path, {
      method: 'POST',
      headers: { ...JSON_HEADERS, 'Content-Length': 1e9 },
    });
    t.after(() => upload.on('error', () => {}).destroy());
    upload.write('{');
    const [response] = await once(upload, 'response', {
      signal: AbortSignal.timeout(30_000),
    });
    assert.equal((response as IncomingMessage).statusCode, 413);
  });
}

test('every call that is not anonymous requires an access token', async () => {
  for (const [callName, spec] of Object.entries<CallSpec>(calls)) {
    if (!spec.anonymous) {
      const { status } = await server.anonymous.refusal(callName as CallName);
      assert.equal(status, 401, callName);
    }
  }
});
