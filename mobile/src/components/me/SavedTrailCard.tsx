import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedTrail } from '../../utils/savedTrail.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { IconButton } from '../common/IconButton.tsx';
import { SavingStatus } from '../trails/SavingStatus.tsx';
import { TrailSignals } from '../trails/TrailSignals.tsx';
import { ListCard } from './ListCard.tsx';
import { OutlineTile } from '../trails/OutlineTile.tsx';

interface Props {
  saved: SavedTrail;
  onOpen(): void;
  onRetry(): void;
  onRemove(): void;
}

export function SavedTrailCard({
  saved,
  onOpen,
  onRetry,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { summary: trail, keptAtMs } = saved;
  return (
    <ListCard
      title={trail.name}
      details={[
        `${format.distance(trail.lengthM)} · ${format.minutes(trail.estMinutes)}`,
        keptAtMs !== null &&
          t('me.saved.pinsAge', { age: format.age(keptAtMs) }),
      ]}
      leading={<OutlineTile trail={trail} />}
      trailing={
        <IconButton
          icon="delete-outline"
          colour="inkSoft"
          label={t('me.saved.removeNamed', { name: trail.name })}
          onPress={onRemove}
        />
      }
      onPress={onOpen}
    >
      <TrailSignals trail={trail} />
      <SavingStatus saved={saved} onRetry={onRetry} />
    </ListCard>
  );
}
