import { createStore } from './store.ts';

const lead = createStore('clock', { aheadMs: 0 });

/** The phone's clock: real time, plus whatever a sped-up walker has gained on it. */
export const clock = {
  nowMs: (): number => Date.now() + lead.get().aheadMs,

  advanceTo(timeMs: number): void {
    if (timeMs > clock.nowMs()) {
      lead.set({ aheadMs: timeMs - Date.now() });
    }
  },

  returnToRealTime(): void {
    lead.set({ aheadMs: 0 });
  },
};
