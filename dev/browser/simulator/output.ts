import { createStore } from './store.ts';

const KEPT_CUES = 500;

export interface Cue {
  id: number;
  kind: 'spoken' | 'felt' | 'announced' | 'shared' | 'system';
  text: string;
}

interface Output {
  /** Oldest first. */
  cues: Cue[];
  keptAwake: boolean;
  trackingInBackground: boolean;
}

const AT_LAUNCH = { keptAwake: false, trackingInBackground: false };

/** What the app does that a screen cannot show. */
export const output = createStore<Output>('output', { cues: [], ...AT_LAUNCH });
output.set(AT_LAUNCH);

export function logCue(kind: Cue['kind'], text: string): void {
  const { cues } = output.get();
  const id = (cues.at(-1)?.id ?? 0) + 1;
  output.set({ cues: [...cues, { id, kind, text }].slice(-KEPT_CUES) });
}
