import { PINS_FOR_WARNING, type TrailSummary } from '@evenway/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TAG_ICONS, VERDICT_EMBLEMS, type Emblem } from '../common/icons.ts';
import { Row } from '../common/Layout.tsx';
import { Tag } from '../common/Tag.tsx';

const REASON_KEYS = [
  'pin',
  'mappedSteps',
  'cityWarning',
  'cityFair',
  'steepSlope',
  'uncheckedGap',
] as const;

/** The tags of a trail card: the verdict, its main reason, the pin warning and step-free. */
export function listTrailSignals(
  t: TFunction,
  trail: TrailSummary,
): (Emblem & { label: string })[] {
  const { verdict, reason, openPinCount, tags } = trail;
  const signals = [
    { ...VERDICT_EMBLEMS[verdict], label: t(`terms.verdict.${verdict}`) },
  ];
  const hasPinWarning = openPinCount >= PINS_FOR_WARNING;
  const reasonKey = REASON_KEYS.find(key => key === reason);
  if (reasonKey && !(reasonKey === 'pin' && hasPinWarning)) {
    signals.push({
      icon: 'information-outline',
      tone: 'neutral',
      label: t(`trail.shortReason.${reasonKey}`),
    });
  }
  if (hasPinWarning) {
    signals.push({
      icon: 'map-marker-alert',
      tone: 'alert',
      label: t('trail.pinWarning', { count: openPinCount }),
    });
  }
  // Beside any other verdict the tag may be the very thing in doubt, so it waits for the detail page.
  if (verdict === 'suits' && tags.includes('stepFree')) {
    signals.push({
      icon: TAG_ICONS.stepFree,
      tone: 'brand',
      label: t('terms.tag.stepFree'),
    });
  }
  return signals;
}

export function TrailSignals({ trail }: { trail: TrailSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {listTrailSignals(t, trail).map(signal => (
        <Tag key={signal.label} {...signal} />
      ))}
    </Row>
  );
}
