import type { Walk } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import type { IconName } from '../common/Icon.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { formatWalkTotals, getWalkTime, getWalkTitle } from './describeWalk.ts';
import { ListCard } from './ListCard.tsx';

const KIND_ICONS: Record<Walk['kind'], IconName> = {
  follow: 'navigation-variant',
  record: 'record-circle-outline',
};

interface Props {
  walk: Walk;
  onOpen(): void;
}

export function WalkRow({ walk, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.date(getWalkTime(walk), {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <ListCard
      title={getWalkTitle(t, walk)}
      details={[formatWalkTotals(format, walk), date]}
      leading={<IconDisc icon={KIND_ICONS[walk.kind]} />}
      onPress={onOpen}
    />
  );
}
