import type { TrailFilter, TrailTag } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import { METRES_PER_UNIT } from '../../utils/format.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { Button } from '../common/Button.tsx';
import { Chip } from '../common/Chip.tsx';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { TAG_ICONS } from '../common/icons.ts';
import { Sheet } from '../common/Sheet.tsx';

interface Props {
  filter: TrailFilter;
  onChange(filter: TrailFilter): void;
}

const FILTER_TAGS: TrailTag[] = ['stepFree', 'gentleSlope', 'toilet', 'bench'];
/** In kilometres or miles, whichever the user reads. */
const LENGTH_STEPS = [0.5, 1, 2, 5];
const ANY_LENGTH = '';

function LengthChip({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSurroundings();
  const [choosing, setChoosing] = useState(false);
  const { maxLengthM } = filter;
  const upTo = (metres: number): string =>
    t('map.filter.upTo', { length: format.distance(metres) });
  const limitsM = LENGTH_STEPS.map(step =>
    Math.round(step * METRES_PER_UNIT[units]),
  );
  return (
    <>
      <Chip
        icon="map-marker-distance"
        label={maxLengthM ? upTo(maxLengthM) : t('map.filter.length')}
        checked={maxLengthM !== undefined}
        onChange={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('map.filter.lengthQuestion')}
          onClose={() => setChoosing(false)}
        >
          <ChoiceGroup
            labelHidden
            layout="rows"
            label={t('map.filter.length')}
            value={String(maxLengthM ?? ANY_LENGTH)}
            choices={[
              { value: ANY_LENGTH, label: t('map.filter.anyLength') },
              ...limitsM.map(metres => ({
                value: String(metres),
                label: upTo(metres),
              })),
            ]}
            onChange={value => {
              setChoosing(false);
              onChange({ ...filter, maxLengthM: Number(value) || undefined });
            }}
          />
          <Button
            kind="outline"
            label={t('common.cancel')}
            onPress={() => setChoosing(false)}
          />
        </Sheet>
      )}
    </>
  );
}

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function setTag(changed: TrailTag, checked: boolean): void {
    const tags = FILTER_TAGS.filter(tag =>
      tag === changed ? checked : filter.tags?.includes(tag),
    );
    onChange({ ...filter, tags: tags.length > 0 ? tags : undefined });
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="account-check-outline"
        label={t('map.filter.suitsMe')}
        checked={filter.verdict !== undefined}
        onChange={checked =>
          onChange({ ...filter, verdict: checked ? 'suits' : undefined })
        }
      />
      {FILTER_TAGS.map(tag => (
        <Chip
          key={tag}
          icon={TAG_ICONS[tag]}
          label={t(`terms.tag.${tag}`)}
          checked={filter.tags?.includes(tag) ?? false}
          onChange={checked => setTag(tag, checked)}
        />
      ))}
      <LengthChip filter={filter} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.s, paddingHorizontal: space.m },
});
