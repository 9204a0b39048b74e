import type { Pin } from '@evenway/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer.ts';
import type { Fetched } from './fetchRead.ts';

interface ListedPin {
  pin: Pin;
  fetchedAtMs: number;
}

/** The newest copy of a pin in any loaded reply that lists pins: a trail, a map view or My pins. */
export const selectListedPin = createSelector(
  [
    (state: RootState) => state.reads.queries,
    (_: RootState, pinId: string) => pinId,
  ],
  (queries, pinId): ListedPin | undefined => {
    const copies = Object.values(queries).flatMap(query => {
      if (!query?.fulfilledTimeStamp) {
        return [];
      }
      const { fulfilledTimeStamp } = query;
      const data = query.data as Fetched | { pages: Fetched[] };
      const pages = 'pages' in data ? data.pages : [data];
      return pages.flatMap(({ reply, keptAtMs }) => {
        const pin = (reply as { pins?: Pin[] }).pins?.find(
          ({ id }) => id === pinId,
        );
        return pin ? { pin, fetchedAtMs: keptAtMs ?? fulfilledTimeStamp } : [];
      });
    });
    return copies.sort(
      (first, second) => second.fetchedAtMs - first.fetchedAtMs,
    )[0];
  },
);
