import {
  appendSettled,
  breakTrack,
  MAX_WALK_FIXES,
  startTrack,
  stepTrack,
  trackTotals,
  type Fix,
  type FixOutcome,
  type LatLng,
  type TrackChange,
} from '@evenway/core';
import { toSegments, type WalkChunk } from '../../offline/walkJournal.ts';
import type { WalkProgress } from './slice.ts';

/** Leaves time for the write itself within the five seconds that a crash may lose. */
export const CHUNK_MS = 3000;
const MAX_RECENT_POINTS = 100;

/** Measures a walk and cuts its fixes into chunks. Its work per fix does not grow. */
export interface Recorder {
  add(fix: Fix): FixOutcome;
  endSegment(): void;
  /** From the first fix that is in no chunk yet to the last; -1 if there is none. */
  unsavedMs(): number;
  takeChunk(): WalkChunk | undefined;
  view(): Pick<WalkProgress, 'totals' | 'track'>;
  lines(): LatLng[][];
}

const copyOf = (lines: LatLng[][]): LatLng[][] => lines.map(line => [...line]);
const isDrawable = (line: LatLng[]): boolean => line.length > 1;

export function createRecorder(
  startedAtMs: number,
  journalled: WalkChunk[],
): Recorder {
  const lines: LatLng[][] = [];
  let earlier: LatLng[][] = [];
  let recent: LatLng[][] = [];
  let recentCount = 0;
  let track = startTrack(startedAtMs);
  let unsaved: Fix[] = [];
  let fixCount = 0;
  let number = (journalled.at(-1)?.number ?? -1) + 1;
  let segment = (journalled.at(-1)?.segment ?? -1) + 1;

  function apply({ state, settled }: TrackChange): void {
    track = state;
    appendSettled(lines, settled);
    appendSettled(recent, settled);
    recentCount += settled.length;
    if (recentCount >= MAX_RECENT_POINTS) {
      earlier = [...earlier, ...recent.filter(isDrawable)];
      recent = [recent[recent.length - 1].slice(-1)];
      recentCount = 0;
    }
  }

  /** The newest seconds are not settled yet, so a straight piece leads on to the walker. */
  function tail(): LatLng[] {
    if (!track.stroke) {
      return [];
    }
    const { tip, newest } = track.stroke;
    return [tip, { lat: newest.lat, lng: newest.lng }];
  }

  for (const fixes of toSegments(journalled)) {
    fixes.forEach(fix => apply(stepTrack(track, fix)));
    apply(breakTrack(track));
    fixCount += fixes.length;
  }

  return {
    add(fix) {
      const step = stepTrack(track, fix);
      // Past the limit the server would refuse the whole of a walk left running.
      if (step.outcome !== 'stale' && fixCount < MAX_WALK_FIXES) {
        apply(step);
        unsaved.push(fix);
        fixCount += 1;
      }
      return step.outcome;
    },
    endSegment() {
      apply(breakTrack(track));
      segment += 1;
    },
    unsavedMs: () =>
      unsaved.length > 0
        ? unsaved[unsaved.length - 1].timeMs - unsaved[0].timeMs
        : -1,
    takeChunk() {
      const fixes = unsaved;
      unsaved = [];
      return fixes.length > 0
        ? { number: number++, segment, fixes }
        : undefined;
    },
    view: () => ({
      totals: trackTotals(track),
      track: {
        earlier,
        recent: [...copyOf(recent), tail()].filter(isDrawable),
      },
    }),
    lines: () => copyOf(lines),
  };
}
