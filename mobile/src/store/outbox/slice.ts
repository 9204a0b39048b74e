import type { CallReply } from '@evenway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../../offline/outboxEntry.ts';
import type { CallFailure } from '../../ports/backend.ts';
import { answerTo } from '../calls/actions.ts';

interface OutboxState {
  loaded: boolean;
  /** Oldest first. */
  entries: OutboxEntry[];
  /** By id: why the last try failed, for entries that will be tried again. */
  setbacks: Partial<Record<string, CallFailure>>;
  sentWalks: Partial<Record<string, CallReply<'uploadWalk'>>>;
  sentTrails: Partial<Record<string, CallReply<'createTrail'>>>;
}

const initialState: OutboxState = {
  loaded: false,
  entries: [],
  setbacks: {},
  sentWalks: {},
  sentTrails: {},
};

function merge(state: OutboxState, entries: OutboxEntry[]): void {
  const ids = entries.map(({ id }) => id);
  ids.forEach(id => delete state.setbacks[id]);
  state.entries = state.entries
    .filter(({ id }) => !ids.includes(id))
    .concat(entries)
    .sort((first, second) => first.order - second.order);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded(state, { payload }: PayloadAction<OutboxEntry[]>) {
      merge(state, payload);
      state.loaded = true;
    },
    entriesKept(state, { payload }: PayloadAction<OutboxEntry[]>) {
      merge(state, payload);
    },
    entriesRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state.setbacks[id]);
      state.entries = state.entries.filter(({ id }) => !ids.includes(id));
    },
    sendFailed(
      state,
      { payload }: PayloadAction<{ id: string; failure: CallFailure }>,
    ) {
      state.setbacks[payload.id] = payload.failure;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(answerTo('uploadWalk'), (state, { payload }) => {
        state.sentWalks[payload.input.id] = payload.reply;
      })
      .addMatcher(answerTo('createTrail'), (state, { payload }) => {
        state.sentTrails[payload.input.id] = payload.reply;
      }),
});

export const { outboxLoaded, entriesKept, entriesRemoved, sendFailed } =
  outboxSlice.actions;
