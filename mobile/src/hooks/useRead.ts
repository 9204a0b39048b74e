import type { CallInput, CallReply, PagedName, ReadName } from '@evenway/core';
import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { isDenied, UNREACHABLE } from '../offline/failures.ts';
import type { ReadRequest } from '../offline/replyCache.ts';
import type { CallFailure } from '../ports/backend.ts';
import { reads } from '../store/calls/reads.ts';
import type { PagedRead, Read } from '../utils/read.ts';

/** These seldom change, and are not fetched again for each row or map that mounts. */
const FRESH_FOR_S: Partial<Record<ReadName, number>> = {
  city: 600,
  landmarksInView: 600,
  trailThumbnail: 600,
};

interface QueryStatus {
  error?: CallFailure | SerializedError;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
}

function failureOf({ error }: QueryStatus): CallFailure | undefined {
  return error && ('kind' in error ? error : UNREACHABLE.failure);
}

function describe<Data>(
  status: QueryStatus,
  data: Data | undefined,
  keptAtMs: number | undefined,
): Omit<Read<Data>, 'refetch'> {
  const failure = failureOf(status);
  const fetching = status.isFetching;
  if (data === undefined || (failure && isDenied(failure))) {
    return {
      data: undefined,
      failure: fetching ? undefined : failure,
      keptAtMs: undefined,
      fetching,
    };
  }
  return {
    data,
    failure,
    keptAtMs: keptAtMs ?? (failure && status.fulfilledTimeStamp),
    fetching,
  };
}

/** A null input skips the read. `keepPrevious` shows the last input's data while the next loads. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: CallInput<Name> | null,
  { keepPrevious = false }: { keepPrevious?: boolean } = {},
): Read<CallReply<Name>> {
  const query = reads.endpoints.single.useQuery(
    input ? ({ name, input } as ReadRequest) : skipToken,
    { refetchOnMountOrArgChange: FRESH_FOR_S[name] ?? true },
  );
  const { refetch: refetchQuery } = query;
  const skipped = input === null;
  const refetch = useCallback(async () => {
    if (!skipped) {
      await refetchQuery();
    }
  }, [skipped, refetchQuery]);

  return useMemo(() => {
    const fetched =
      keepPrevious && query.isFetching ? query.data : query.currentData;
    const data = fetched?.reply as CallReply<Name> | undefined;
    return { ...describe(query, data, fetched?.keptAtMs), refetch };
  }, [query, keepPrevious, refetch]);
}

export function usePagedRead<Name extends PagedName>(
  name: Name,
  input: Omit<CallInput<Name>, 'cursor'> | null,
): PagedRead<CallReply<Name>> {
  const query = reads.endpoints.paged.useInfiniteQuery(
    input ? ({ name, input } as ReadRequest<PagedName>) : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const { refetch: refetchQuery, fetchNextPage, hasNextPage, isError } = query;
  const skipped = input === null;
  const pages = query.currentData?.pages;
  const replies = useMemo(
    () => pages?.map(({ reply }) => reply as CallReply<Name>),
    [pages],
  );

  // RTK Query runs one fetch at a time, and a second request only joins it.
  // So a refetch and a next-page fetch each wait for the other.
  const refetch = useCallback(async () => {
    if (skipped) {
      return;
    }
    const { direction } = await refetchQuery();
    if (direction === 'forward') {
      await refetchQuery();
    }
  }, [skipped, refetchQuery]);

  const pageCount = pages?.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const fetchingMore =
    hasNextPage && !isError && pageCount < requestedPageCount;
  useEffect(() => {
    if (fetchingMore && !query.isFetching) {
      void fetchNextPage();
    }
  }, [fetchingMore, query.isFetching, query.requestId, fetchNextPage]);
  const fetchMore = useCallback(() => {
    if (!hasNextPage) {
      return;
    }
    setRequestedPageCount(pageCount + 1);
    // The effect does not fetch after an error, because it would retry in a loop.
    if (isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, pageCount, isError, fetchNextPage]);

  return useMemo(() => {
    const moreFailed = query.direction === 'forward' && replies !== undefined;
    const status = {
      ...query,
      error: moreFailed ? undefined : query.error,
      isFetching: query.isFetching && !query.isFetchingNextPage,
    };
    const keptAtMs = pages?.find(page => page.keptAtMs)?.keptAtMs;
    return {
      ...describe(status, replies, keptAtMs),
      hasMore: query.hasNextPage,
      fetchingMore,
      moreFailure: query.isFetchNextPageError ? failureOf(query) : undefined,
      refetch,
      fetchMore,
    };
  }, [query, pages, replies, fetchingMore, refetch, fetchMore]);
}
