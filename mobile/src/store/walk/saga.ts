import { call, cancel, fork, put, select, takeEvery } from 'typed-redux-saga';
import type { Account } from '../../offline/account.ts';
import type { GuidanceProgress } from '../../offline/guidanceProgress.ts';
import type { WalkChunk, WalkHead } from '../../offline/walkJournal.ts';
import { RECORDING_DRAFT_KEY } from '../../utils/draft.ts';
import { runWhile, waitUntil, type Saga } from '../effects.ts';
import { entriesKept } from '../outbox/slice.ts';
import { deliverCues } from './cues.ts';
import { followTrail } from './following.ts';
import { buildTrailCourse, resumeGuidance } from './guide.ts';
import { warnOfNearbyPins } from './nearbyPins.ts';
import { createRecorder } from './recorder.ts';
import {
  selectFollowed,
  selectIsUnderWay,
  selectIsWalking,
  selectWalk,
} from './selectors.ts';
import { progressed, walkOpened } from './slice.ts';
import { keepDeviceAwake } from './keepDeviceAwake.ts';
import { trackSegment, writeJournal } from './tracking.ts';

function* serveWalk(
  account: Account,
  chunks: WalkChunk[],
  progress: GuidanceProgress | null,
): Saga {
  const { startedAtMs } = yield* waitUntil(selectWalk);
  const followed = yield* select(selectFollowed);
  const recorder = createRecorder(startedAtMs, chunks);
  const guide = followed && {
    course: buildTrailCourse(followed),
    state: resumeGuidance(progress),
  };
  const walk = { account, recorder, guide };
  const work = yield* fork(function* () {
    yield* put(progressed({ ...recorder.view(), lines: recorder.lines() }));
    yield* deliverCues();
    if (followed && guide) {
      yield* fork(followTrail, account, guide, followed);
    }
    yield* fork(runWhile, selectIsWalking, () => trackSegment(walk));
    // A pin can be dropped during a pause, when no fix writes the journal.
    yield* takeEvery(entriesKept, function* ({ payload: entries }) {
      if (entries.some(({ kind }) => kind === 'pin')) {
        yield* writeJournal(walk);
      }
    });
    yield* fork(warnOfNearbyPins);
    yield* fork(runWhile, selectIsUnderWay, keepDeviceAwake);
    yield* runWhile(
      state => selectWalk(state)?.status === 'stopped',
      () => writeJournal(walk),
    );
  });
  yield* waitUntil(state => !selectWalk(state));
  yield* cancel(work);
  void account.trails.removeFollowed();
  account.drafts.open(RECORDING_DRAFT_KEY).clear();
}

function* reopenWalk(account: Account, head: WalkHead): Saga {
  const { id, trailId, startedAtMs, elapsedMs, questionPinIds } = head;
  const chunks = yield* call(account.journal.readChunks, id);
  const copy = trailId
    ? yield* call(account.trails.readFollowed, trailId)
    : null;
  // In either case the journal stays as it is, for the next launch.
  if (!chunks || (yield* select(selectWalk))) {
    return;
  }
  yield* put(
    walkOpened({
      current: {
        id,
        kind: trailId ? 'follow' : 'record',
        trailId,
        status: head.stopped && !trailId ? 'stopped' : 'interrupted',
        startedAtMs,
        elapsedMs,
        changedAtMs: head.lastActiveAtMs,
      },
      followed: copy?.reply ?? null,
      questionPinIds,
      droppedPins: head.droppedPins,
    }),
  );
  yield* serveWalk(account, chunks, head.guidance);
}

export function* walkSaga(account: Account): Saga {
  const queued = yield* waitUntil(
    ({ outbox }) => outbox.loaded && outbox.entries,
  );
  for (const head of yield* call(account.journal.listHeads)) {
    if (!queued.some(({ id }) => id === head.id)) {
      yield* reopenWalk(account, head);
    }
  }
  while (true) {
    yield* serveWalk(account, [], null);
  }
}
