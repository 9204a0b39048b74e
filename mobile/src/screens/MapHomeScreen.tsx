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
import { Button } from '../components/common/Button.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { TextButton } from '../components/common/TextButton.tsx';
import { FilterChips } from '../components/map/FilterChips.tsx';
import { HomeLayout } from '../components/map/HomeLayout.tsx';
import { MapCredit } from '../components/map/MapCredit.tsx';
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
import { useIsLargeText } from '../utils/useIsLargeText.ts';
import { HomeBanners } from './parts/map/HomeBanners.tsx';
import { HomeButtons } from './parts/map/HomeButtons.tsx';
import {
  HomeMapCanvas,
  type MarkerSelection,
} from './parts/map/HomeMapCanvas.tsx';
import { HomeMarkerPreview } from './parts/map/HomeMarkerPreview.tsx';
import { HomeTitle } from './parts/map/HomeTitle.tsx';
import { HomeTrailCards } from './parts/map/HomeTrailCards.tsx';
import { PlaceSearch } from './parts/map/PlaceSearch.tsx';
import { SavedTrailRemovalSheet } from './parts/trails/SavedTrailRemovalSheet.tsx';

function MapHome({ home }: { home: LatLng }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const surface = useMapSurface();
  const isLargeText = useIsLargeText();
  const browsing = useMapBrowsing(home);
  const { view, search } = browsing;
  const results = useTrailSearch(search);
  const things = useThingsInView(view);
  const trailActions = useTrailActions();
  const [query, setQuery] = useState('');
  const [marker, setMarker] = useState<MarkerSelection>({});
  const trails = results.read.data?.trails;
  const isSearching = query.trim() !== '';
  const isCustomSearch = search !== null && search.kind !== 'nearby';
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
    <HomeLayout
      isSearching={isSearching}
      searchKey={searchKey}
      isTitleSecondary={!isCustomSearch}
      map={
        <HomeMapCanvas
          surface={surface}
          browsing={browsing}
          trails={trails}
          selectedTrail={selectedTrail}
          things={things}
          onOpenTrail={trailActions.actions.onOpen}
          onSelectMarker={setMarker}
        />
      }
      placeSearch={
        <PlaceSearch
          query={query}
          onQueryChange={setQuery}
          onChoose={showPlace}
        />
      }
      filters={
        <FilterChips filter={browsing.filter} onChange={browsing.setFilter} />
      }
      banners={
        <>
          <FailureBanner
            failure={trailActions.failure}
            onDismiss={trailActions.dismissFailure}
          />
          <HomeBanners trailsRead={results.read} pinsRead={things.pinsRead} />
        </>
      }
      searchAreaButton={
        browsing.moved && (
          <Button
            floats
            kind="secondary"
            icon={isLargeText ? undefined : 'magnify'}
            label={t(isLargeText ? 'map.searchAreaShort' : 'map.searchArea')}
            onPress={browsing.searchArea}
          />
        )
      }
      mapFooter={
        <>
          <HomeMarkerPreview
            selection={marker}
            things={things}
            onClose={() => setMarker({})}
            fallback={<HomeButtons browsing={browsing} />}
          />
          <MapCredit credit={surface.credit} />
        </>
      }
      title={
        <HomeTitle
          title={results.title}
          canReset={isCustomSearch}
          onReset={browsing.locate}
        />
      }
      listButton={
        <TextButton
          icon="format-list-bulleted"
          label={t('map.list.open')}
          onPress={openList}
        />
      }
      cards={
        <>
          <HomeTrailCards
            key={searchKey}
            search={search}
            results={results}
            trailActions={trailActions}
            onSelectTrail={selectTrail}
            onSearchArea={browsing.searchArea}
          />
          <SavedTrailRemovalSheet {...trailActions.removal} />
        </>
      }
    />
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
