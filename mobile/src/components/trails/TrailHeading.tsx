import type { Trail } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText.tsx';
import { VISIBILITY_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { Tag } from '../common/Tag.tsx';

export function TrailHeading({ trail }: { trail: Trail }): ReactNode {
  const { t } = useTranslation();
  const { source, origin, visibility, ownerNickname } = trail;
  return (
    <Column gap="s">
      <AppText variant="heading" anyScript style={styles.name}>
        {trail.name}
      </AppText>
      <Row wrap>
        <Tag
          icon={
            source === 'public'
              ? 'city-variant-outline'
              : 'account-heart-outline'
          }
          label={t(`terms.source.${source}`)}
        />
        {visibility !== 'public' && (
          <Tag
            icon={VISIBILITY_ICONS[visibility]}
            label={t(`terms.visibility.${visibility}`)}
          />
        )}
        <AppText variant="small">
          {t(`trail.origin.${origin}`, {
            nickname: ownerNickname ?? t('trail.someone'),
          })}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 24, lineHeight: 30 },
});
