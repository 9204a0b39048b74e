import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, isFaded, PIN_ACTIONS, tallyVote } from '@evenway/core';
import { at, pinAt, START_MS } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';

/** Each vote is `[voterId, action]`. */
const getStatus = (...votes) =>
  votes.reduce(
    ({ resolverIds }, [voterId, action]) =>
      tallyVote(resolverIds, voterId, action),
    { resolverIds: [], status: 'open' },
  ).status;

test('one resolve leaves a pin open', () => {
  assert.equal(getStatus(['a', 'resolve']), 'open');
});

test('resolves from two users resolve a pin', () => {
  assert.equal(getStatus(['a', 'resolve'], ['b', 'resolve']), 'resolved');
});

test('two resolves from one user leave a pin open', () => {
  assert.equal(getStatus(['a', 'resolve'], ['a', 'resolve']), 'open');
});

test('a confirm resets the count of resolves', () => {
  assert.equal(
    getStatus(['a', 'resolve'], ['c', 'confirm'], ['b', 'resolve']),
    'open',
  );
});

test('a confirm reopens a resolved pin', () => {
  assert.equal(
    getStatus(['a', 'resolve'], ['b', 'resolve'], ['a', 'confirm']),
    'open',
  );
});

test('a comment without a vote leaves the count unchanged', () => {
  assert.deepEqual(tallyVote(['a'], 'b', 'none'), {
    resolverIds: ['a'],
    status: 'open',
  });
});

test('after any votes, a pin is resolved exactly if two users resolved it since the last confirm', () => {
  const anyVote = fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom(...PIN_ACTIONS),
  );
  assertProperty(
    fc.property(fc.array(anyVote), votes => {
      const confirmIndex = votes.findLastIndex(
        ([, action]) => action === 'confirm',
      );
      const resolverIds = votes
        .slice(confirmIndex + 1)
        .filter(([, action]) => action === 'resolve')
        .map(([voterId]) => voterId);
      const expected = new Set(resolverIds).size >= 2 ? 'resolved' : 'open';
      assert.equal(getStatus(...votes), expected);
    }),
  );
});

test('an open pin fades 60 days after its last confirm', () => {
  const pin = pinAt('a', at(0, 0), { createdAt: '2020-01-01T00:00:00.000Z' });
  assert.equal(isFaded(pin, START_MS + 60 * DAY_MS - 1), false);
  assert.equal(isFaded(pin, START_MS + 60 * DAY_MS), true);
});

test('a resolved pin never fades', () => {
  const pin = pinAt('a', at(0, 0), { status: 'resolved' });
  assert.equal(isFaded(pin, START_MS + 365 * DAY_MS), false);
});
