import type {
  LandmarkKind,
  MobilityProfile,
  PinCategory,
  TrailTag,
  Verdict,
  Visibility,
} from '@evenway/core';
import type { Tone } from '../../styles/tones.ts';
import type { IconName } from './Icon.tsx';

export interface Emblem {
  icon: IconName;
  tone: Tone;
}

export const PROFILE_ICONS: Record<MobilityProfile, IconName> = {
  wheelchair: 'wheelchair-accessibility',
  walker: 'human-cane',
  pram: 'baby-carriage',
  general: 'walk',
};

export const CATEGORY_ICONS: Record<PinCategory, IconName> = {
  step: 'stairs',
  brokenPavement: 'road-variant',
  obstacle: 'sign-caution',
  construction: 'traffic-cone',
  noRamp: 'slope-uphill',
  other: 'alert-circle-outline',
};

export const TAG_ICONS: Record<TrailTag, IconName> = {
  stepFree: 'wheelchair',
  gentleSlope: 'angle-acute',
  toilet: 'toilet',
  bench: 'bench-back',
  paved: 'road',
};

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-outline',
  friends: 'account-group-outline',
  public: 'earth',
};

export const VERDICT_EMBLEMS: Record<Verdict, Emblem> = {
  suits: { icon: 'check-circle', tone: 'good' },
  caution: { icon: 'alert', tone: 'caution' },
  blocked: { icon: 'close-octagon', tone: 'alert' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
};

export const LANDMARK_EMBLEMS: Record<LandmarkKind, Emblem> = {
  steps: { icon: 'stairs', tone: 'alert' },
  toilet: { icon: 'toilet', tone: 'brand' },
  bench: { icon: 'bench-back', tone: 'brand' },
  poorPath: { icon: 'alert', tone: 'caution' },
  fairPath: { icon: 'alert-outline', tone: 'caution' },
  cityObstacle: { icon: 'sign-caution', tone: 'caution' },
};

export const GAP_EMBLEM: Emblem = {
  icon: 'map-marker-question-outline',
  tone: 'caution',
};
