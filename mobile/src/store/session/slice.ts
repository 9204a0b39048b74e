import type { User } from '@evenway/core';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { answerTo } from '../calls/actions.ts';

type Session =
  | { status: 'starting' }
  /** `expired` means that the server ended the sign-in, not the user. */
  | { status: 'signedOut'; expired: boolean }
  | { status: 'signedIn'; user: User };

export const signOutRequested = createAction('session/signOutRequested');
export const signInExpired = createAction('session/signInExpired');
export const tokenRenewed = createAction('session/tokenRenewed');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting' } as Session,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>): Session => ({
      status: 'signedIn',
      user: payload,
    }),
    signedOut: (
      _,
      { payload }: PayloadAction<{ expired: boolean }>,
    ): Session => ({ status: 'signedOut', ...payload }),
  },
  extraReducers: builder =>
    builder.addMatcher(answerTo('me', 'updateMe'), (session, { payload }) => {
      if (session.status === 'signedIn') {
        Object.assign(session.user, payload.reply.user);
      }
    }),
  selectors: {
    selectUser: session =>
      session.status === 'signedIn' ? session.user : null,
    selectMobilityProfile: session =>
      session.status === 'signedIn' ? session.user.mobilityProfile : undefined,
    selectHasProfile: session =>
      session.status === 'signedIn' && session.user.nickname !== null,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectUser, selectMobilityProfile, selectHasProfile } =
  sessionSlice.selectors;
