import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownPin } from '../../utils/unsent.ts';
import { IconDisc } from '../common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { ListRow } from '../common/ListRow.tsx';
import { usePinStanding } from './usePinStanding.ts';

interface Props {
  pin: ShownPin;
  /** Where it lies, such as its distance from the start. */
  place?: string;
  onOpen(pinId: string): void;
}

export function PinRow({ pin, place, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { tone, freshness } = usePinStanding(pin);
  return (
    <ListRow
      title={[t(`terms.category.${pin.category}`), place]
        .filter(Boolean)
        .join(' · ')}
      details={[pin.note, freshness]}
      leading={<IconDisc icon={CATEGORY_ICONS[pin.category]} tone={tone} />}
      onPress={() => onOpen(pin.id)}
    />
  );
}
