export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export const MOBILITY_PROFILES = [
  'wheelchair',
  'walker',
  'pram',
  'general',
] as const;
export type MobilityProfile = (typeof MOBILITY_PROFILES)[number];

export const TRAIL_TAGS = [
  'stepFree',
  'gentleSlope',
  'toilet',
  'bench',
  'paved',
] as const;
export type TrailTag = (typeof TRAIL_TAGS)[number];

export const TRAIL_ORIGINS = ['city', 'recorded', 'imported'] as const;
export type TrailOrigin = (typeof TRAIL_ORIGINS)[number];

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const CITY_GRADES = ['good', 'fair'] as const;
export type CityGrade = (typeof CITY_GRADES)[number];

/** The steepest part: up to 1°, 2 to 3°, 4 to 6°, 7° or more. */
export const SLOPES = ['flat', 'gentle', 'steep', 'verySteep'] as const;
export type Slope = (typeof SLOPES)[number];

/** In order of precedence: the first that applies wins. */
export const VERDICTS = ['blocked', 'unknown', 'caution', 'suits'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const PIN_CATEGORIES = [
  'step',
  'brokenPavement',
  'obstacle',
  'construction',
  'noRamp',
  'other',
] as const;
export type PinCategory = (typeof PIN_CATEGORIES)[number];

export const PIN_ACTIONS = ['none', 'confirm', 'resolve'] as const;
export type PinAction = (typeof PIN_ACTIONS)[number];

const MAPPED_KINDS = ['steps', 'toilet', 'bench'] as const;
export const CITY_WARNING_KINDS = [
  'poorPath',
  'fairPath',
  'cityObstacle',
] as const;
export type CityWarningKind = (typeof CITY_WARNING_KINDS)[number];
export const LANDMARK_KINDS = [...MAPPED_KINDS, ...CITY_WARNING_KINDS] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export const AUDIENCES = ['friends', 'public'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const BADGE_CODES = [
  'firstWalk',
  'distance5km',
  'distance20km',
  'distance50km',
  'streak7days',
  'firstTrail',
  'pins10',
  'confirmations10',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const BADGE_METRICS = [
  'walks',
  'distanceM',
  'streakDays',
  'publishedTrails',
  'pins',
  'confirmedPins',
] as const;
export type BadgeMetric = (typeof BADGE_METRICS)[number];

export const REPORT_TARGETS = [
  'trail',
  'pin',
  'comment',
  'post',
  'review',
  'user',
] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = [
  'misleading',
  'abusive',
  'personal',
  'spam',
] as const;
