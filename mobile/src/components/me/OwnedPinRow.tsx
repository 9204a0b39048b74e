import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownPin } from '../../utils/unsent.ts';
import { IconDisc } from '../common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { usePinStanding } from '../pins/usePinStanding.ts';
import { ListCard } from './ListCard.tsx';

interface Props {
  pin: ShownPin;
  onOpen(): void;
}

export function OwnedPinRow({ pin, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { tone, freshness } = usePinStanding(pin);
  return (
    <ListCard
      title={t(`terms.category.${pin.category}`)}
      details={[pin.note, pin.refused ? t('me.refused') : freshness]}
      leading={<IconDisc icon={CATEGORY_ICONS[pin.category]} tone={tone} />}
      onPress={onOpen}
    />
  );
}
