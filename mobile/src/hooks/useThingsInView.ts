import { toBbox, type Bounds, type CallReply } from '@evenway/core';
import { selectWithPendingPins } from '../store/outbox/selectors.ts';
import type { Read } from '../utils/read.ts';
import type { ShownPin } from '../utils/unsent.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

export interface ThingsInView {
  /** With those that still wait in the outbox. */
  pins: ShownPin[];
  pinsRead: Read<CallReply<'pinsInView'>>;
  landmarksRead: Read<CallReply<'landmarksInView'>>;
}

export function useThingsInView(view: Bounds | null): ThingsInView {
  const input = view && { bbox: toBbox(view) };
  const pinsRead = useRead('pinsInView', input, { keepPrevious: true });
  const landmarksRead = useRead('landmarksInView', input, {
    keepPrevious: true,
  });
  const pins = useAppSelector(state =>
    selectWithPendingPins(state, pinsRead.data?.pins),
  );
  return { pins, pinsRead, landmarksRead };
}
