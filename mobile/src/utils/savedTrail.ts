import type { TrailSummary } from '@evenway/core';

/** A starred trail, and how much of it is on the phone. */
export interface SavedTrail {
  summary: TrailSummary;
  /** `saved` means that the map is there too. */
  status: 'waiting' | 'saving' | 'saved' | 'failed';
  /** How much of the map has come, from 0 to 1. */
  share: number;
  bytes: number;
  /** When the line, facts and pins were fetched; null until they have been. */
  keptAtMs: number | null;
}
