import {
  boundsOf,
  cornersOf,
  decodeLine,
  MAX_PIN_ACCURACY_M,
  padBounds,
  type LatLng,
  type Place,
} from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Column } from '../components/common/Layout.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { FilterChips } from '../components/map/FilterChips.tsx';
import { MapCredit } from '../components/map/MapCredit.tsx';
import { useMapRoom } from '../components/map/useMapRoom.ts';
import { useLiveArea } from '../hooks/useLiveArea.ts';
import { useMapBrowsing } from '../hooks/useMapBrowsing.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useRead } from '../hooks/useRead.ts';
import { useSelectedTrail } from '../hooks/useSelectedTrail.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { useThingsInView } from '../hooks/useThingsInView.ts';
import { useTrailActions } from '../hooks/useTrailActions.ts';
import { useTrailSearch } from '../hooks/useTrailSearch.ts';
import { selectNearbyOrigin } from '../store/position/slice.ts';
import { createStyles, radius, space } from '../styles/theme.ts';
import { HomeBanners } from './parts/map/HomeBanners.tsx';
import { HomeButtons } from './parts/map/HomeButtons.tsx';
import {
  HomeMapCanvas,
  type MarkerSelection,
} from './parts/map/HomeMapCanvas.tsx';
import { HomeMarkerPreview } from './parts/map/HomeMarkerPreview.tsx';
import { HomeTrailSheet } from './parts/map/HomeTrailSheet.tsx';
import { PlaceSearch } from './parts/map/PlaceSearch.tsx';

function MapHome({ home }: { home: LatLng }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const surface = useMapSurface();
  const isCramped = useMapRoom() === 'cramped';
  const browsing = useMapBrowsing(home);
  const { view, search } = browsing;
  const results = useTrailSearch(search);
  const things = useThingsInView(view);
  const trailActions = useTrailActions();
  const [query, setQuery] = useState('');
  const [marker, setMarker] = useState<MarkerSelection>({});
  const trails = results.read.data?.trails;
  const isSearching = query.trim() !== '';
  // Omits the origin, so that walking does not reset the strip's scroll position.
  const searchKey = JSON.stringify({ ...search, origin: null });
  const { selectedTrail, selectTrail } = useSelectedTrail(
    trails,
    browsing.camera,
    isSearching ? null : searchKey,
  );

  // A card's verdict can change through a pin that lies outside the view.
  useLiveArea(
    useMemo(() => {
      const points =
        trails?.flatMap(({ outline }) => outline.flatMap(decodeLine)) ?? [];
      return (
        view &&
        padBounds(boundsOf([...cornersOf(view), ...points]), MAX_PIN_ACCURACY_M)
      );
    }, [trails, view]),
  );

  function openList(): void {
    const bounds = view ?? boundsOf([home]);
    navigation.navigate('MapList', {
      bounds,
      search: search ?? { kind: 'area', bounds, filter: browsing.filter },
    });
  }

  function showPlace(place: Place): void {
    setQuery('');
    setMarker({});
    browsing.showPlace(place);
    if (place.trailId) {
      trailActions.actions.onOpen(place.trailId);
    }
  }

  return (
    <Column fill style={isSearching && styles.covering}>
      <Column fill style={styles.underSheet}>
        <HomeMapCanvas
          surface={surface}
          browsing={browsing}
          trails={trails}
          selectedTrail={selectedTrail}
          things={things}
          onOpenTrail={trailActions.actions.onOpen}
          onSelectMarker={setMarker}
        />
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={[styles.overMap, isSearching && styles.covering]}
        >
          <PlaceSearch
            query={query}
            onQueryChange={setQuery}
            onChoose={showPlace}
          />
          {!isSearching && (
            <>
              <FilterChips
                filter={browsing.filter}
                onChange={browsing.setFilter}
              />
              <ScrollView
                style={styles.notes}
                contentContainerStyle={styles.notesContent}
              >
                <FailureBanner
                  failure={trailActions.failure}
                  onDismiss={trailActions.dismissFailure}
                />
                <HomeBanners
                  trailsRead={results.read}
                  pinsRead={things.pinsRead}
                />
              </ScrollView>
              <View style={styles.open}>
                {browsing.moved && (
                  <Button
                    floats
                    kind="secondary"
                    icon="magnify"
                    label={t(
                      isCramped ? 'map.searchAreaShort' : 'map.searchArea',
                    )}
                    onPress={browsing.searchArea}
                  />
                )}
              </View>
              <Column gap="xs" style={styles.foot}>
                <HomeMarkerPreview
                  selection={marker}
                  things={things}
                  onClose={() => setMarker({})}
                  fallback={<HomeButtons browsing={browsing} />}
                />
                <MapCredit credit={surface.credit} />
              </Column>
            </>
          )}
        </SafeAreaView>
      </Column>
      {!isSearching && (
        <HomeTrailSheet
          search={search}
          searchKey={searchKey}
          results={results}
          trailActions={trailActions}
          onSelectTrail={selectTrail}
          onSearchArea={browsing.searchArea}
          onOpenList={openList}
        />
      )}
    </Column>
  );
}

export function MapHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const city = useRead('city', {});
  const home = useAppSelector(selectNearbyOrigin) ?? city.data?.cityHall;
  if (home) {
    return <MapHome home={home} />;
  }
  return (
    <Page root title={t('common.tabs.Map')}>
      <ReadPlaceholder read={city} />
    </Page>
  );
}

const useStyles = createStyles(palette => ({
  underSheet: { marginBottom: -radius.sheet },
  overMap: { flex: 1, marginBottom: radius.sheet, pointerEvents: 'box-none' },
  covering: { backgroundColor: palette.page, pointerEvents: 'auto' },
  notes: { flexGrow: 0 },
  notesContent: { gap: space.xs, paddingHorizontal: space.m },
  open: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  foot: {
    flexShrink: 1,
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
}));
