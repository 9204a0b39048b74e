import { stopsWheels, type Trail, type TrailTag } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../common/FactRow.tsx';
import type { IconName } from '../common/Icon.tsx';
import { TAG_ICONS } from '../common/icons.ts';
import { Panel } from '../common/Panel.tsx';
import { Ruled } from '../common/Ruled.tsx';

/** A step-free claim is only repeated while nothing speaks against it. */
function stepFreeStanding({
  fit,
  tags,
  origin,
}: Trail): 'reported' | 'mapped' | 'gaps' | Trail['origin'] | null {
  if (fit.reasons.some(({ category }) => category && stopsWheels(category))) {
    return 'reported';
  }
  if (fit.reasons.some(({ kind }) => kind === 'mappedSteps')) {
    return 'mapped';
  }
  if (!tags.includes('stepFree')) {
    return null;
  }
  return origin === 'recorded' &&
    fit.reasons.some(({ kind }) => kind === 'uncheckedGap')
    ? 'gaps'
    : origin;
}

export function TrailFacts({ trail }: { trail: Trail }): ReactNode {
  const { t } = useTranslation();
  const ifTagged = (tag: TrailTag, words: string): string | null =>
    trail.tags.includes(tag) ? words : null;
  const stepFree = stepFreeStanding(trail);
  const facts: [icon: IconName, label: string, value: string | null][] = [
    [
      TAG_ICONS.stepFree,
      t('trail.facts.stepFreeLabel'),
      stepFree && t(`trail.facts.stepFree.${stepFree}`),
    ],
    [
      TAG_ICONS.gentleSlope,
      t('trail.facts.slope'),
      trail.slope
        ? t(`trail.facts.slopes.${trail.slope}`)
        : ifTagged('gentleSlope', t('trail.facts.gentle')),
    ],
    [
      TAG_ICONS.paved,
      t('trail.facts.surface'),
      trail.surface ?? ifTagged('paved', t('terms.tag.paved')),
    ],
    ['arrow-expand-horizontal', t('trail.facts.width'), trail.width],
    [
      TAG_ICONS.toilet,
      t('terms.tag.toilet'),
      ifTagged('toilet', t('trail.facts.onTheWay')),
    ],
    [
      TAG_ICONS.bench,
      t('trail.facts.restSpot'),
      ifTagged('bench', t('trail.facts.onTheWay')),
    ],
  ];
  return (
    <Panel title={t('trail.facts.title')}>
      <Ruled>
        {facts.map(([icon, label, value]) => (
          <FactRow
            key={label}
            icon={icon}
            label={label}
            value={value ?? t('common.notKnown')}
            faint={value === null}
          />
        ))}
      </Ruled>
    </Panel>
  );
}
