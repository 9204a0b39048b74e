import type {
  GuidanceView,
  LatLng,
  Pin,
  PinMarker,
  TrackTotals,
  TrailDetail,
} from '@evenway/core';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { DrawnTrack, Signal, WalkAlert } from '../../utils/walkTypes.ts';
import { answerTo } from '../calls/actions.ts';
import { entriesKept } from '../outbox/slice.ts';

/** `stopped` awaits the trail form; `interrupted` was found at launch. */
export type WalkStatus = 'walking' | 'paused' | 'stopped' | 'interrupted';

/** Holds nothing that changes with every fix. */
export interface CurrentWalk {
  id: string;
  kind: 'follow' | 'record';
  trailId: string | null;
  status: WalkStatus;
  startedAtMs: number;
  /** The time walked up to `changedAtMs`, when the clock last started or stopped. */
  elapsedMs: number;
  changedAtMs: number;
}

export interface WalkProgress {
  totals: TrackTotals;
  track: DrawnTrack;
  /** The whole track, as of the last pause or stop. */
  lines: LatLng[][];
  guidance: GuidanceView | null;
  signal: Signal;
  /** The system refused to track with the screen locked. */
  onlyWhileOpen: boolean;
}

export interface FinishedWalk {
  walkId: string;
  kind: CurrentWalk['kind'];
  /** The trail that was followed, or the one made of the recording. */
  trailId: string | null;
  trailName: string | null;
  distanceM: number;
  durationS: number;
}

export type ShownAlert = WalkAlert & { id: number };

interface WalkState extends WalkProgress {
  current: CurrentWalk | null;
  followed: TrailDetail | null;
  alerts: ShownAlert[];
  lastAlertId: number;
  /** Passed pins that await an answer to "Still there?". */
  questionPinIds: string[];
  askedPinId: string | null;
  /** The user's pins of this walk, which the trail form must know even offline. */
  droppedPins: PinMarker[];
  finished: FinishedWalk | null;
  summaryOpen: boolean;
}

type Opening = Pick<
  WalkState,
  'current' | 'followed' | 'questionPinIds' | 'droppedPins'
>;

const initialState: WalkState = {
  current: null,
  followed: null,
  totals: { distanceM: 0, durationS: 0, pointCount: 0 },
  track: { earlier: [], recent: [] },
  lines: [],
  guidance: null,
  signal: 'searching',
  onlyWhileOpen: false,
  alerts: [],
  lastAlertId: 0,
  questionPinIds: [],
  askedPinId: null,
  droppedPins: [],
  finished: null,
  summaryOpen: false,
};

/** A newer alert on a topic replaces the older. Hazards stand side by side. */
const TOPICS: Partial<Record<WalkAlert['kind'], string>> = {
  turn: 'way',
  approaching: 'way',
  joinedRoute: 'way',
  offRoute: 'way',
  backOnRoute: 'way',
  reachedStart: 'way',
  arrived: 'way',
  signalLost: 'signal',
  signalBack: 'signal',
};

function dropQuestion(state: WalkState, pinId: string): void {
  state.questionPinIds = state.questionPinIds.filter(id => id !== pinId);
}

function addOwnPin({ followed }: WalkState, pin: Pin): void {
  if (
    followed?.trail.id === pin.trailId &&
    !followed.pins.some(({ id }) => id === pin.id)
  ) {
    followed.pins.push(pin);
  }
}

function removeDroppedPin(state: WalkState, pinId: string): void {
  state.droppedPins = state.droppedPins.filter(({ id }) => id !== pinId);
}

function setDroppedPin(
  state: WalkState,
  { id, lat, lng, accuracyM, category }: PinMarker,
): void {
  if (state.current) {
    removeDroppedPin(state, id);
    state.droppedPins.push({ id, lat, lng, accuracyM, category });
  }
}

export const turnedBack = createAction('walk/turnedBack');

export const walkSlice = createSlice({
  name: 'walk',
  initialState,
  reducers: {
    walkOpened: (_, { payload }: PayloadAction<Opening>) => ({
      ...initialState,
      ...payload,
    }),
    statusChanged(
      state,
      { payload }: PayloadAction<{ status: WalkStatus; atMs: number }>,
    ) {
      const walk = state.current;
      if (!walk || walk.status === payload.status) {
        return;
      }
      if (walk.status === 'walking') {
        walk.elapsedMs += Math.max(0, payload.atMs - walk.changedAtMs);
      }
      if (walk.status === 'walking' || payload.status === 'walking') {
        walk.changedAtMs = payload.atMs;
      }
      walk.status = payload.status;
      state.signal = 'searching';
      state.alerts = [];
    },
    progressed(state, { payload }: PayloadAction<Partial<WalkProgress>>) {
      Object.assign(state, payload);
    },
    followedChanged(state, { payload }: PayloadAction<TrailDetail>) {
      state.followed = payload;
    },
    alertsRaised(state, { payload: alerts }: PayloadAction<WalkAlert[]>) {
      const topics = alerts.map(({ kind }) => TOPICS[kind]).filter(Boolean);
      state.alerts = state.alerts.filter(
        ({ kind }) => !topics.includes(TOPICS[kind]),
      );
      for (const alert of alerts) {
        if (alert.kind === 'pinPassed') {
          state.questionPinIds.push(alert.pin.id);
          state.askedPinId = alert.pin.id;
        } else {
          state.lastAlertId += 1;
          state.alerts.push({ ...alert, id: state.lastAlertId });
        }
      }
    },
    alertDismissed(state, { payload: id }: PayloadAction<number>) {
      state.alerts = state.alerts.filter(alert => alert.id !== id);
    },
    /** Takes the question off the walk screen, and leaves it for the Summary. */
    questionPutOff(state, { payload: pinId }: PayloadAction<string>) {
      if (state.askedPinId === pinId) {
        state.askedPinId = null;
      }
    },
    /** With null, the walk was discarded. */
    walkEnded(state, { payload }: PayloadAction<FinishedWalk | null>) {
      state.current = null;
      state.droppedPins = [];
      state.finished = payload;
      state.summaryOpen = payload !== null;
    },
    summaryClosed(state) {
      state.summaryOpen = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entriesKept, (state, { payload: entries }) => {
        for (const entry of entries) {
          if (entry.kind === 'pin') {
            setDroppedPin(state, { ...entry.pin, id: entry.id });
          } else if (entry.kind === 'pinRemoval') {
            removeDroppedPin(state, entry.id);
          }
        }
      })
      .addMatcher(answerTo('updatePin'), (state, { payload }) =>
        setDroppedPin(state, payload.reply.pin),
      )
      .addMatcher(answerTo('deletePin'), (state, { payload }) =>
        removeDroppedPin(state, payload.input.pinId),
      )
      .addMatcher(answerTo('createPin'), (state, { payload }) =>
        addOwnPin(state, payload.reply.pin),
      )
      .addMatcher(answerTo('commentOnPin'), (state, { payload }) => {
        if (payload.reply.comment.action !== 'none') {
          dropQuestion(state, payload.reply.pin.id);
        }
      }),
});

export const {
  walkOpened,
  statusChanged,
  progressed,
  followedChanged,
  alertsRaised,
  alertDismissed,
  questionPutOff,
  walkEnded,
  summaryClosed,
} = walkSlice.actions;
