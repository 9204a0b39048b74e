import { distanceM, type LatLng } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, floating, radius, space } from '../../styles/theme.ts';
import type { ShownPin } from '../../utils/unsent.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { IconButton } from '../common/IconButton.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { CATEGORY_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { Tag } from '../common/Tag.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { usePinStanding } from './usePinStanding.ts';

interface Props {
  pin: ShownPin;
  origin: LatLng | null;
  onOpen(pinId: string): void;
  onClose(): void;
}

export function PinPreview({ pin, origin, onOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { freshness, ...standing } = usePinStanding(pin);
  const category = t(`terms.category.${pin.category}`);
  const meta = [
    freshness,
    origin &&
      t('map.away', { distance: format.distance(distanceM(origin, pin)) }),
  ].filter(Boolean);
  return (
    <Row gap="xs" style={styles.popup}>
      <Touchable
        label={[category, standing.label, pin.note, ...meta]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(pin.id)}
        style={styles.body}
      >
        <IconDisc icon={CATEGORY_ICONS[pin.category]} tone={standing.tone} />
        <Column fill gap="xs">
          <Row wrap>
            <AppText variant="lead">{category}</AppText>
            <Tag {...standing} />
          </Row>
          {pin.note !== '' && <AppText numberOfLines={2}>{pin.note}</AppText>}
          <AppText variant="small">{meta.join(' · ')}</AppText>
        </Column>
      </Touchable>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const useStyles = createStyles(palette => ({
  popup: {
    ...floating(palette),
    alignItems: 'flex-start',
    borderRadius: radius.popup,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    gap: space.m,
    padding: space.l,
    paddingRight: 0,
    borderRadius: radius.popup,
  },
}));
