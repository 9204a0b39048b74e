import type { AlongTheWay } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { FactRow } from '../common/FactRow.tsx';
import { Panel } from '../common/Panel.tsx';
import { Ruled } from '../common/Ruled.tsx';
import { TextButton } from '../common/TextButton.tsx';
import { WayRow } from './WayRow.tsx';
import { WayStrip } from './WayStrip.tsx';

interface Props {
  way: AlongTheWay;
  openPinCount: number;
  onOpenPin(pinId: string): void;
}

const ROWS_AT_A_TIME = 8;

export function AlongTheWayPanel({
  way,
  openPinCount,
  onOpenPin,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const { entries, longestWithoutSeat } = way;
  return (
    <Panel title={t('trail.way.title')}>
      <WayStrip way={way} />
      <Ruled>
        <FactRow
          label={t('trail.way.openPins')}
          value={
            openPinCount > 0
              ? String(openPinCount)
              : t('trail.way.noneReported')
          }
        />
        <FactRow
          label={t('trail.way.withoutSeat')}
          value={format.distance(
            Math.round(longestWithoutSeat.toM - longestWithoutSeat.fromM),
          )}
        />
        {entries.slice(0, shown).map(entry => (
          <WayRow
            key={entry.key}
            entry={entry}
            distanceText={t('trail.way.at', {
              distance: format.distance(entry.fromM),
            })}
            onOpenPin={onOpenPin}
          />
        ))}
        {entries.length > shown && (
          <TextButton
            label={t('trail.way.more', { more: entries.length - shown })}
            onPress={() => setShown(shown + 5 * ROWS_AT_A_TIME)}
          />
        )}
      </Ruled>
      <AppText variant="small">{t('trail.way.caveat')}</AppText>
    </Panel>
  );
}
