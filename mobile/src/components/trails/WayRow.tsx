import type { WayEntry } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { IconDisc } from '../common/IconDisc.tsx';
import { ListRow } from '../common/ListRow.tsx';
import { describeLandmark } from '../map/describeLandmark.ts';
import { PinRow } from '../pins/PinRow.tsx';
import { emblemOf, nameOf } from './wayEntries.ts';

interface Props {
  entry: WayEntry;
  distanceText: string;
  onOpenPin(pinId: string): void;
}

/** An entry nearer to the line than this is not described as a detour. */
const MIN_DETOUR_M = 15;

export function WayRow({ entry, distanceText, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (entry.kind === 'pin') {
    return <PinRow pin={entry.pin} place={distanceText} onOpen={onOpenPin} />;
  }
  const details =
    entry.kind === 'gap'
      ? [
          t('trail.way.gapLength', {
            distance: format.distance(entry.toM - entry.fromM),
          }),
        ]
      : [
          ...describeLandmark(t, entry.landmark),
          entry.awayM >= MIN_DETOUR_M &&
            t('trail.way.aside', { distance: format.distance(entry.awayM) }),
        ];
  return (
    <ListRow
      title={`${nameOf(t, entry)} · ${distanceText}`}
      details={details}
      leading={<IconDisc {...emblemOf(entry)} />}
    />
  );
}
