import { TRAIL_TAGS, type TrailTag } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText.tsx';
import { Chip } from '../common/Chip.tsx';
import { TAG_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';

interface Props {
  value: TrailTag[];
  onChange(tags: TrailTag[]): void;
}

export function TagsField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="strong">{t('trailForm.tags')}</AppText>
      <Row
        wrap
        role="group"
        aria-label={t('trailForm.tags')}
        style={styles.chips}
      >
        {TRAIL_TAGS.map(tag => (
          <Chip
            key={tag}
            label={t(`terms.tag.${tag}`)}
            icon={TAG_ICONS[tag]}
            checked={value.includes(tag)}
            onChange={checked =>
              onChange(
                checked
                  ? [...value, tag]
                  : value.filter(other => other !== tag),
              )
            }
          />
        ))}
      </Row>
      <AppText variant="small">{t('trailForm.tagsHint')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
