import type { Place } from '@evenway/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { SearchField } from '../../../components/common/SearchField.tsx';
import { PlaceResults } from '../../../components/map/PlaceResults.tsx';
import { useHere } from '../../../hooks/useHere.ts';
import { useRead } from '../../../hooks/useRead.ts';
import { useSearchText } from '../../../hooks/useSearchText.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectNearbyOrigin } from '../../../store/position/slice.ts';
import { space } from '../../../styles/theme.ts';

interface Props {
  query: string;
  onQueryChange(text: string): void;
  onChoose(place: Place): void;
}

export function PlaceSearch({
  query,
  onQueryChange,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const origin = useAppSelector(selectNearbyOrigin);
  const here = useHere();
  const q = useSearchText(query);
  const read = useRead('places', q ? { q, ...origin } : null, {
    keepPrevious: true,
  });
  const topResult =
    q === query.trim() && !read.fetching && read.data?.places[0];
  const hasQuery = query.trim() !== '';

  // Android's Back button closes the results instead of leaving the app.
  useFocusEffect(
    useCallback(() => {
      if (hasQuery) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onQueryChange('');
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [hasQuery, onQueryChange]),
  );

  function choosePlace(place: Place): void {
    Keyboard.dismiss();
    onChoose(place);
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          floats
          label={t('map.search.label')}
          value={query}
          onChange={onQueryChange}
          onSubmit={() => topResult && choosePlace(topResult)}
        />
      </View>
      {/* Always mounted: it reacts only to a keyboard that opens after its mount. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={hasQuery ? styles.results : styles.hidden}
      >
        {hasQuery && (
          <PlaceResults read={read} origin={here} onChoose={choosePlace} />
        )}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: space.s, paddingHorizontal: space.m },
  results: { flex: 1 },
  hidden: { display: 'none' },
});
