import {
  calls,
  type CallName,
  type CallReply,
  type PagedName,
  type ReadName,
} from '@evenway/core';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ReadRequest } from '../../offline/replyCache.ts';
import type { CallFailure } from '../../ports/backend.ts';
import { fetchRead, type Fetched, type FetchOutcome } from './fetchRead.ts';

export const ALL_READS = (Object.keys(calls) as CallName[]).filter(
  (name): name is ReadName => calls[name].method === 'GET',
);

/** With an id, it stands only for the reads about that pin or trail. */
export interface ReadTag {
  type: ReadName;
  id?: string;
}

export function tagOf({ name, input }: ReadRequest): ReadTag {
  const { pinId, trailId } = input as { pinId?: string; trailId?: string };
  return { type: name, id: pinId ?? trailId };
}

const baseQuery: BaseQueryFn<ReadRequest, Fetched, CallFailure> = (
  request,
  { dispatch },
) => dispatch<Promise<FetchOutcome>>(fetchRead(request));

export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: ALL_READS,
  // By default, one slow read would hold back the refresh of all the others.
  invalidationBehavior: 'immediately',
  endpoints: build => ({
    single: build.query<Fetched, ReadRequest>({
      query: request => request,
      providesTags: (_data, _failure, request) => [tagOf(request)],
    }),
    paged: build.infiniteQuery<Fetched, ReadRequest<PagedName>, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ reply }) =>
          (reply as CallReply<PagedName>).nextCursor,
      },
      query: ({ queryArg: { name, input }, pageParam }) =>
        ({
          name,
          input: { ...input, cursor: pageParam || undefined },
        }) as ReadRequest,
      providesTags: (_data, _failure, request) => [tagOf(request)],
    }),
  }),
});
