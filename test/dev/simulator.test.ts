import { distanceM, lineLengthM, offsetBy } from '@evenway/core';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inRealTime } from '../../dev/browser/simulator/realTime.ts';
import { wayAlong } from '../../dev/browser/simulator/wayAlong.ts';
import { simulateWalk } from '../../dev/walker/index.ts';

const NOW_MS = Date.UTC(2027, 0, 4);
const HOUR_MS = 3_600_000;
const start = { lat: 37.5665, lng: 126.9785 };
const trail = [start, offsetBy(start, 200, 0), offsetBy(start, 200, 100)];
const formatIso = (timeMs: number) => new Date(timeMs).toISOString();

function buildWalkEndingAt(endMs: number) {
  const { fixes } = simulateWalk(trail, {
    seed: 1,
    noise: 'street',
    startMs: 0,
  });
  const startMs = endMs - fixes.at(-1)!.timeMs;
  return {
    id: 'the same walk',
    kind: 'record' as const,
    status: 'finished' as const,
    startedAt: formatIso(startMs),
    endedAt: formatIso(endMs),
    segments: [fixes.map(fix => ({ ...fix, timeMs: fix.timeMs + startMs }))],
  };
}

test('inRealTime shifts all timestamps of a walk so that it ends no later than now', () => {
  fc.assert(
    fc.property(fc.integer({ min: -HOUR_MS, max: 6 * HOUR_MS }), aheadMs => {
      assert.deepEqual(
        inRealTime('uploadWalk', buildWalkEndingAt(NOW_MS + aheadMs), NOW_MS),
        buildWalkEndingAt(NOW_MS + Math.min(0, aheadMs)),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('inRealTime caps a pin’s createdAt at now', () => {
  const pin = { id: randomUUID(), ...start, category: 'step' as const };
  const getSentCreatedAt = (timeMs: number) =>
    inRealTime('createPin', { ...pin, createdAt: formatIso(timeMs) }, NOW_MS)
      .createdAt;
  assert.equal(getSentCreatedAt(NOW_MS + HOUR_MS), formatIso(NOW_MS));
  assert.equal(getSentCreatedAt(NOW_MS - HOUR_MS), formatIso(NOW_MS - HOUR_MS));
});

test('wayAlong jumps to the start of a trail 500 m away', () => {
  assert.deepEqual(wayAlong(trail, offsetBy(start, 0, -500)), {
    jumps: true,
    points: trail,
  });
});

test('wayAlong walks to the start of a trail 20 m away', () => {
  assert.deepEqual(wayAlong(trail, offsetBy(start, 0, -20)), {
    jumps: false,
    points: trail,
  });
});

test('wayAlong continues from the nearest point of the trail', () => {
  const { points } = wayAlong(trail, offsetBy(start, 120, 10));
  assert.ok(distanceM(points[0], offsetBy(start, 120, 0)) < 1);
  assert.equal(Math.round(lineLengthM(points)), 180);
});

test('wayAlong reverses the trail from its end', () => {
  assert.deepEqual(wayAlong(trail, trail[2]).points, trail.toReversed());
});

test('wayAlong follows a loop forwards', () => {
  const loop = [...trail, start];
  assert.deepEqual(wayAlong(loop, offsetBy(start, 4, 2)).points, loop);
});
