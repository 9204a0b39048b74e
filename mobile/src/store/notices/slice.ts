import type { BadgeCode, Notice } from '@evenway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { StorageProblem } from '../../offline/shelf.ts';
import type { RootState } from '../rootReducer.ts';

type NoticeContent =
  | Notice
  | { kind: 'badge'; code: BadgeCode }
  | { kind: 'storage'; problem: StorageProblem };

export type AppNotice = NoticeContent & { id: number };

interface NoticesState {
  /** Oldest first. */
  queue: AppNotice[];
  lastId: number;
}

const initialState: NoticesState = { queue: [], lastId: 0 };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeRaised(state, { payload }: PayloadAction<NoticeContent>) {
      // The socket and the push gateway may both bring the same one.
      const isWaiting = state.queue.some(({ id, ...content }) =>
        shallowEqual(content, payload),
      );
      if (!isWaiting) {
        state.lastId += 1;
        state.queue.push({ ...payload, id: state.lastId });
      }
    },
    noticeDismissed(state, { payload: id }: PayloadAction<number>) {
      state.queue = state.queue.filter(notice => notice.id !== id);
    },
  },
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;

/** Only a storage notice shows during a walk, so that news never covers a warning. */
export function selectNotice({
  notices,
  walk,
}: RootState): AppNotice | undefined {
  return notices.queue.find(
    ({ kind }) => kind === 'storage' || walk.current === null,
  );
}
