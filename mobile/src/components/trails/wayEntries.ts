import type { WayEntry } from '@evenway/core';
import type { TFunction } from 'i18next';
import {
  CATEGORY_ICONS,
  GAP_EMBLEM,
  LANDMARK_EMBLEMS,
  type Emblem,
} from '../common/icons.ts';

export function emblemOf(entry: WayEntry): Emblem {
  switch (entry.kind) {
    case 'pin':
      return { icon: CATEGORY_ICONS[entry.pin.category], tone: 'alert' };
    case 'gap':
      return GAP_EMBLEM;
    default:
      return LANDMARK_EMBLEMS[entry.kind];
  }
}

export function nameOf(t: TFunction, entry: WayEntry): string {
  switch (entry.kind) {
    case 'pin':
      return t(`terms.category.${entry.pin.category}`);
    case 'gap':
      return t('terms.uncheckedGap');
    default:
      return t(`terms.landmark.${entry.kind}`);
  }
}
