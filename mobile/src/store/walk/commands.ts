import type { TrailDetail, TrailForm } from '@evenway/core';
import type { OutboxItem } from '../../offline/outboxEntry.ts';
import { enqueue } from '../outbox/queue.ts';
import type { AppThunk } from '../services.ts';
import { selectFollowed, selectTotals, selectWalk } from './selectors.ts';
import {
  statusChanged,
  walkEnded,
  walkOpened,
  type WalkStatus,
} from './slice.ts';

/**
 * Follows a trail, or records if given none. Does nothing while another walk
 * is open. `keptAtMs` is the age of a trail that came from a kept copy.
 */
export function startWalk(
  followed: TrailDetail | null,
  keptAtMs?: number,
): AppThunk {
  return (dispatch, getState, { accounts, device: { system } }) => {
    if (selectWalk(getState())) {
      return;
    }
    const nowMs = system.nowMs();
    if (followed) {
      void accounts.current?.trails.keepFollowed({
        reply: followed,
        keptAtMs: keptAtMs ?? nowMs,
      });
    }
    dispatch(
      walkOpened({
        current: {
          id: system.newUuid(),
          kind: followed ? 'follow' : 'record',
          trailId: followed?.trail.id ?? null,
          status: 'walking',
          startedAtMs: nowMs,
          elapsedMs: 0,
          changedAtMs: nowMs,
        },
        followed,
        questionPinIds: [],
        droppedPins: [],
      }),
    );
  };
}

function changeStatus(status: WalkStatus): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(statusChanged({ status, atMs: device.system.nowMs() }));
  };
}

export const pauseWalk = (): AppThunk => changeStatus('paused');
export const resumeWalk = (): AppThunk => changeStatus('walking');
export const stopRecording = (): AppThunk => changeStatus('stopped');

export function discardWalk(): AppThunk {
  return (dispatch, getState, { accounts }) => {
    const walk = selectWalk(getState());
    if (walk) {
      dispatch(walkEnded(null));
      void accounts.current?.journal.remove(walk.id);
    }
  };
}

/** Queues the walk and, given a form, a trail made of it. The Summary is there at once. */
export function finishWalk(form?: TrailForm): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    // Stopping writes the last fixes to the journal, ahead of the entry that needs them.
    dispatch(changeStatus('stopped'));
    const current = selectWalk(getState());
    if (!current) {
      return;
    }
    const { id: walkId, kind, trailId, startedAtMs, changedAtMs } = current;
    const { distanceM, durationS } = selectTotals(getState());
    const trailName = selectFollowed(getState())?.trail.name ?? null;
    const walked = { kind, trailId, trailName, distanceM, durationS };
    const startedAt = new Date(startedAtMs).toISOString();
    const endedAt = new Date(Math.max(startedAtMs, changedAtMs)).toISOString();
    const items: OutboxItem[] = [
      { kind: 'walk', id: walkId, walk: { ...walked, startedAt, endedAt } },
    ];
    const finished = { ...walked, walkId };
    if (form) {
      const id = device.system.newUuid();
      items.push({ kind: 'trail', id, walkId, form, lengthM: distanceM });
      finished.trailId = id;
      finished.trailName = form.name;
    }
    const stored = dispatch(enqueue(items));
    dispatch(walkEnded(finished));
    await stored;
  };
}
