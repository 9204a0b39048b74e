import type { OwnTrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { ListCard } from './ListCard.tsx';
import { OutlineTile } from '../trails/OutlineTile.tsx';

interface Props {
  trail: OwnTrailSummary;
  menu: ReactNode;
  onOpen(): void;
}

export function OwnedTrailRow({ trail, menu, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t(`terms.visibility.${trail.visibility}`),
    format.distance(trail.lengthM),
    format.minutes(trail.estMinutes),
  ];
  const date = format.date(trail.createdAt, { dateStyle: 'medium' });
  return (
    <ListCard
      title={trail.name}
      details={[
        facts.join(' · '),
        trail.origin === 'imported'
          ? t('me.trails.imported', { date })
          : t('me.trails.recorded', { date }),
      ]}
      leading={<OutlineTile trail={trail} />}
      trailing={menu}
      onPress={onOpen}
    />
  );
}
