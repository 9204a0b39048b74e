import type { z } from 'zod';
import { authCalls } from './auth.ts';
import { feedCalls } from './feed.ts';
import { friendCalls } from './friends.ts';
import { gpxCalls } from './gpx.ts';
import { mapCalls } from './map.ts';
import { meCalls } from './me.ts';
import { pinCalls } from './pins.ts';
import { reportCalls } from './reports.ts';
import { reviewCalls } from './reviews.ts';
import { trailCalls } from './trails.ts';
import { walkCalls } from './walks.ts';

export const callsByTopic = {
  auth: authCalls,
  me: meCalls,
  trails: trailCalls,
  reviews: reviewCalls,
  map: mapCalls,
  walks: walkCalls,
  gpx: gpxCalls,
  pins: pinCalls,
  feed: feedCalls,
  friends: friendCalls,
  reports: reportCalls,
};

export const calls = {
  ...authCalls,
  ...meCalls,
  ...trailCalls,
  ...reviewCalls,
  ...mapCalls,
  ...walkCalls,
  ...gpxCalls,
  ...pinCalls,
  ...feedCalls,
  ...friendCalls,
  ...reportCalls,
};

type Calls = typeof calls;

export type CallName = keyof Calls;
/** What a client sends. */
export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;
/** The same input once checked, with its defaults filled in. */
export type CheckedInput<Name extends CallName> = z.output<
  Calls[Name]['input']
>;
export type CallReply<Name extends CallName> = z.output<Calls[Name]['reply']>;

export type ReadName = {
  [Name in CallName]: Calls[Name]['method'] extends 'GET' ? Name : never;
}[CallName];
export type WriteName = Exclude<CallName, ReadName>;
export type PagedName = {
  [Name in ReadName]: 'nextCursor' extends keyof CallReply<Name> ? Name : never;
}[ReadName];
