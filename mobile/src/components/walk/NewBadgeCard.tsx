import type { BadgeCode } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { BadgeEmblem } from '../me/BadgeEmblem.tsx';

export function NewBadgeCard({ code }: { code: BadgeCode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`me.badges.${code}.title`);
  useAnnouncement(t('notices.badge', { name }));
  return (
    <Row accessible gap="l" testID="new-badge" style={styles.card}>
      <BadgeEmblem code={code} size={72} />
      <Column fill>
        <AppText variant="label">{t('walk.summary.newBadge')}</AppText>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="small">{t(`me.badges.${code}.description`)}</AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    padding: space.m,
    borderRadius: radius.popup,
    borderWidth: 2,
    borderColor: palette.brandDeep,
    backgroundColor: palette.brandWash,
  },
}));
