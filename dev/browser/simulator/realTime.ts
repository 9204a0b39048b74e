import type { CallInput, CallName } from '@evenway/core';

type WalkUpload = CallInput<'uploadWalk'>;

/**
 * A sped-up walk ends in the server's future. Moved back whole, it ends now,
 * and so counts for today with its duration and speeds unchanged.
 */
function endingBy(walk: WalkUpload, nowMs: number): WalkUpload {
  const endMs = Math.max(
    Date.parse(walk.endedAt ?? walk.startedAt),
    walk.segments.flat().at(-1)?.timeMs ?? 0,
  );
  const earlyMs = endMs - nowMs;
  if (earlyMs <= 0) {
    return walk;
  }
  const moveBack = (time: string): string =>
    new Date(Date.parse(time) - earlyMs).toISOString();
  return {
    ...walk,
    startedAt: moveBack(walk.startedAt),
    endedAt: walk.endedAt && moveBack(walk.endedAt),
    segments: walk.segments.map(fixes =>
      fixes.map(fix => ({ ...fix, timeMs: fix.timeMs - earlyMs })),
    ),
  };
}

const corrections: {
  [Name in CallName]?: (
    input: CallInput<Name>,
    nowMs: number,
  ) => CallInput<Name>;
} = {
  uploadWalk: endingBy,
  createPin: (pin, nowMs) =>
    pin.createdAt && Date.parse(pin.createdAt) > nowMs
      ? { ...pin, createdAt: new Date(nowMs).toISOString() }
      : pin,
};

/** A call's input with no time later than `nowMs`. */
export function inRealTime<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  nowMs: number,
): CallInput<Name> {
  return corrections[name]?.(input, nowMs) ?? input;
}
