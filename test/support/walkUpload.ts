import { randomUUID } from 'node:crypto';
import type { Fix } from '@evenway/core';
import type { TestClient } from './testClient.ts';

/** Posts `fixes` as a walk that has just ended, and returns the distance that the server stored. */
export async function measureOnServer(user: TestClient, fixes: Fix[]) {
  const endMs = Date.now();
  const shiftMs = endMs - fixes[fixes.length - 1].timeMs;
  const { walk } = await user.call('uploadWalk', {
    id: randomUUID(),
    kind: 'record',
    status: 'finished',
    startedAt: new Date(fixes[0].timeMs + shiftMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    segments: [fixes.map(fix => ({ ...fix, timeMs: fix.timeMs + shiftMs }))],
  });
  return walk.distanceM;
}
