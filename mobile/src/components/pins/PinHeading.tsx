import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownPin } from '../../utils/unsent.ts';
import { AppText } from '../common/AppText.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { Tag } from '../common/Tag.tsx';
import { usePinStanding } from './usePinStanding.ts';

export function PinHeading({ pin }: { pin: ShownPin }): ReactNode {
  const { t } = useTranslation();
  const { freshness, ...status } = usePinStanding(pin);
  return (
    <Column gap="m">
      <Row gap="m">
        <IconDisc
          icon={CATEGORY_ICONS[pin.category]}
          tone={status.tone}
          size={56}
        />
        <Column fill gap="xs">
          <Row wrap testID="pin-heading">
            <AppText variant="heading">
              {t(`terms.category.${pin.category}`)}
            </AppText>
            <Tag {...status} />
          </Row>
          <AppText variant="small">{freshness}</AppText>
        </Column>
      </Row>
      {pin.note !== '' && <AppText>{pin.note}</AppText>}
    </Column>
  );
}
