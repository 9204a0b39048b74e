import type { Place } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/common/SearchField.tsx';
import { PlaceResults } from '../../components/map/PlaceResults.tsx';
import { useHere } from '../../hooks/useHere.ts';
import { useRead } from '../../hooks/useRead.ts';
import { useSearchText } from '../../hooks/useSearchText.ts';
import { useAppSelector } from '../../hooks/useStore.ts';
import { selectNearbyOrigin } from '../../store/position/slice.ts';
import { space } from '../../styles/theme.ts';

interface Props {
  typed: string;
  onType(text: string): void;
  onChoose(place: Place): void;
}

export function PlaceSearch({ typed, onType, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const origin = useAppSelector(selectNearbyOrigin);
  const here = useHere();
  const q = useSearchText(typed);
  const read = useRead('places', q ? { q, ...origin } : null, {
    keepPrevious: true,
  });
  const best = q === typed.trim() && !read.fetching && read.data?.places[0];

  function choose(place: Place): void {
    Keyboard.dismiss();
    onChoose(place);
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          floats
          label={t('map.search.label')}
          value={typed}
          onChange={onType}
          onSubmit={() => best && choose(best)}
        />
      </View>
      {typed.trim() !== '' && (
        <KeyboardAvoidingView behavior="padding" style={styles.results}>
          <PlaceResults read={read} origin={here} onChoose={choose} />
        </KeyboardAvoidingView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: space.s, paddingHorizontal: space.m },
  results: { flex: 1 },
});
