import type { Piece } from './piece.ts';

export interface TrailDetails {
  width: string | null;
  surface: string | null;
}

/** A city's open-data service. */
export interface Provider {
  /** Resolves with all of the city's data, or rejects. */
  download(signal: AbortSignal): Promise<Piece[]>;
  /** For a service whose list leaves these out. */
  fetchDetails?(
    rowIds: readonly string[],
    signal: AbortSignal,
  ): Promise<TrailDetails>;
}

/** A failure whose message is safe to log: it holds no address and no key. */
export class ProviderError extends Error {}

export function toLogFields(error: unknown): object {
  return error instanceof ProviderError
    ? { reason: error.message }
    : { err: error };
}
