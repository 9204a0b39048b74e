import type { CallFailure } from '../ports/backend.ts';

/** The state of something fetched. With neither data nor failure, it is loading. */
export interface Read<Data> {
  data: Data | undefined;
  failure: CallFailure | undefined;
  /** When the data was fetched, if the server cannot be reached and this is a kept copy. */
  keptAtMs: number | undefined;
  fetching: boolean;
  /** Resolves when the fetch has ended. Never rejects. */
  refetch(): Promise<void>;
}

export interface PagedRead<Page> extends Read<Page[]> {
  hasMore: boolean;
  fetchingMore: boolean;
  moreFailure: CallFailure | undefined;
  fetchMore(): void;
}
