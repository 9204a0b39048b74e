import type { BadgeCode, Notice } from '@evenway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { StorageProblem } from '../../offline/shelf.ts';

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
  selectors: {
    selectNotice: (notices): AppNotice | undefined => notices.queue[0],
  },
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;
export const { selectNotice } = noticesSlice.selectors;
