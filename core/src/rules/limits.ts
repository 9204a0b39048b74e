/** Text limits count code points. */
export const TEXT_LIMITS = {
  nickname: { min: 2, max: 16 },
  trailName: { min: 3, max: 40 },
  description: { min: 0, max: 500 },
  pinNote: { min: 0, max: 200 },
  comment: { min: 0, max: 500 },
  review: { min: 0, max: 500 },
  caption: { min: 0, max: 500 },
  reportNote: { min: 0, max: 500 },
  search: { min: 1, max: 80 },
} as const;

export type TextKind = keyof typeof TEXT_LIMITS;

export const MAX_FIX_ACCURACY_M = 30;
export const MAX_WALKING_SPEED_MPS = 3;
/** A fix dated this long before its predecessor indicates a clock change, not late delivery. */
export const CLOCK_CHANGE_MS = 30_000;
export const MIN_TRAIL_LENGTH_M = 100;
export const MIN_RECORDING_POINTS = 10;
export const UNCHECKED_BREAK_M = 40;
export const UNCHECKED_HOP_M = 100;

export const OFF_ROUTE_DISTANCE_M = 40;
export const OFF_ROUTE_AFTER_MS = 20_000;
/** About 50 m, as progress moves a stride at a time. */
export const HAZARD_WARNING_M = 52;

export const NEARBY_RADIUS_M = 3000;
export const NEARBY_TRAIL_COUNT = 10;
export const VIEW_TRAIL_COUNT = 100;
export const VIEW_PIN_COUNT = 300;
export const VIEW_LANDMARK_COUNT = 300;
export const PAGE_SIZE = 20;

export const PIN_ON_TRAIL_M = 25;
export const PIN_BLOCKS_WITHIN_M = 10;
export const PINS_FOR_WARNING = 3;
export const RESOLVES_TO_CLOSE = 2;
export const PIN_FADES_AFTER_DAYS = 60;
export const MAX_PIN_PHOTOS = 3;
/** A vaguer fix would mark every trail in the neighbourhood as blocked. */
export const MAX_PIN_ACCURACY_M = 100;

/** Fewer people than this prove nothing, and could be picked out. */
export const MIN_COMPLETIONS = 3;

export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_BODY_BYTES = 32 * 1024;
export const MAX_TRACK_BODY_BYTES = 16 * 1024 * 1024;
export const MAX_WALK_FIXES = 100_000;
export const MAX_TRAIL_POINTS = 50_000;
export const MAX_TRAIL_LENGTH_M = 500_000;
export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_GPX_BYTES = 10 * 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 4096;

export const DAY_MS = 86_400_000;
