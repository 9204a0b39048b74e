import type { Fix } from '@evenway/core';

/** `approximate` shows the neighbourhood, and is too coarse to measure a walk. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface LocationListener {
  onFix(fix: Fix): void;
  /** Other errors pass in silence: the watch goes on, and fixes stop for a while. */
  onDenied(): void;
}

export interface Location {
  /** Shows the system's prompt if it has not been answered yet. */
  requestAccess(): Promise<LocationAccess>;
  /** One watch at a time. Returns the function that ends it. */
  watch(listener: LocationListener): () => void;
  /**
   * Keeps the watch running with the screen locked, under a system notice
   * where the platform has one. False if the system refuses.
   */
  startBackground(notice: { title: string; text: string }): Promise<boolean>;
  /** Takes effect in call order, even while a `startBackground` is pending. */
  stopBackground(): Promise<void>;
}
