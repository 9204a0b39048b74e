import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { calls, MAX_TRAIL_POINTS, MAX_WALK_FIXES } from '@evenway/core';
import { checkInput } from '../../server/src/middleware/validation.ts';
import {
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
  formatRefusal,
  importTrail,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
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
  [
    'fixes in reverse order',
    'uploadWalk',
    { ...walk, segments: [walk.segments[0].toReversed()] },
    /^segments: .*time order/,
  ],
  [
    'a fractional rating',
    'reviewTrail',
    { trailId: trail.id, rating: 4.5 },
    /^rating: .*type int/,
  ],
  [
    'an invisible name',
    'createTrail',
    { ...trail, name: '\u200B'.repeat(3) },
    /^name: .*invisible/,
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

for (const [callName, required, optionalNames] of [
  ['createTrail', trail, ['description', 'tags', 'walkId']],
  ['createPin', pin, ['note', 'photoUrls', 'createdAt']],
  ['commentOnPin', { id: pin.id, pinId: pin.id, action: 'confirm' }, ['body']],
  ['createPost', { id: pin.id, trailId: trail.id }, ['caption', 'audience']],
  ['updateMe', {}, ['nickname', 'mobilityProfile', 'notifications']],
] as const) {
  test(`${callName} treats null in ${optionalNames.join(', ')} as omitted`, () => {
    const { input } = calls[callName];
    const nulls = Object.fromEntries(optionalNames.map(name => [name, null]));
    assert.deepEqual(
      checkInput(input, { ...required, ...nulls }),
      checkInput(input, required),
    );
  });
}

test("a line break in a trail's name becomes a space", async () => {
  const { name } = await importTrail(user, line, { name: 'Mill \r\nwalk' });
  assert.equal(name, 'Mill walk');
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
