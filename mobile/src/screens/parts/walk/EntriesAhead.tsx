import { listEntriesAhead, PAGE_SIZE, type TrailDetail } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import { Ruled } from '../../../components/common/Ruled.tsx';
import { useRowLimit } from '../../../components/common/useRowLimit.tsx';
import { WayRow } from '../../../components/trails/WayRow.tsx';
import { StalePinsTag } from '../../../components/walk/StalePinsTag.tsx';
import { useRead } from '../../../hooks/useRead.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import { buildTrailCourse } from '../../../store/walk/guide.ts';
import { selectGuidance } from '../../../store/walk/selectors.ts';
import { describeDistanceAhead } from '../../../utils/describeAlert.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { useFormat } from '../../../utils/useFormat.ts';

interface Props {
  followed: TrailDetail;
  onOpenPin(pinId: string): void;
}

/** Uses the walk's own copy of the trail, so it needs no network. */
export function EntriesAhead({ followed, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSurroundings();
  const guidance = useVisibleSelector(selectGuidance);
  const trailRead = useRead('trail', { trailId: followed.trail.id });
  const course = useMemo(() => buildTrailCourse(followed), [followed]);
  const entries = guidance ? listEntriesAhead(course, guidance) : [];
  const title = t('walk.list.ahead');
  const { limit, showMoreButton } = useRowLimit(
    entries.length,
    title,
    PAGE_SIZE,
  );
  const phase = guidance?.phase;
  const describeDistance = (distanceM: number): string =>
    phase === 'approaching'
      ? t('trail.way.at', { distance: format.distance(distanceM) })
      : describeDistanceAhead(t, distanceM, units);

  return (
    <Panel title={title}>
      <StalePinsTag trailRead={trailRead} />
      {(phase === 'approaching' || phase === 'offRoute') && (
        <AppText variant="small">{t(`walk.list.origin.${phase}`)}</AppText>
      )}
      <Ruled>
        {entries.length === 0 && (
          <AppText>{t('walk.list.nothingAhead')}</AppText>
        )}
        {entries.slice(0, limit).map(({ item, distanceM }) => (
          <WayRow
            key={item.key}
            entry={item}
            distanceText={describeDistance(distanceM)}
            onOpenPin={onOpenPin}
          />
        ))}
        {showMoreButton}
      </Ruled>
    </Panel>
  );
}
