import {
  boundsContain,
  centreOf,
  distanceM,
  type Bounds,
  type LatLng,
} from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText.tsx';
import { ChoiceGroup } from '../components/common/ChoiceGroup.tsx';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { LandmarkRow } from '../components/map/LandmarkRow.tsx';
import { landmarkSpot } from '../components/map/markerOverlays.ts';
import { PinRow } from '../components/pins/PinRow.tsx';
import { TrailCard } from '../components/trails/TrailCard.tsx';
import { useHere } from '../hooks/useHere.ts';
import { useThingsInView } from '../hooks/useThingsInView.ts';
import { useTrailActions } from '../hooks/useTrailActions.ts';
import { useTrailSearch } from '../hooks/useTrailSearch.ts';
import { space } from '../styles/theme.ts';
import type { ScreenProps, TrailSearch } from '../utils/routes.ts';
import { sortByDistance } from '../utils/sortByDistance.ts';
import { useFormat } from '../utils/useFormat.ts';
import { SavedTrailRemovalSheet } from './parts/trails/SavedTrailRemovalSheet.tsx';

const TOPICS = ['trails', 'pins', 'landmarks'] as const;

function TrailList({ search }: { search: TrailSearch }): ReactNode {
  const { read, title, originName, emptyText } = useTrailSearch(search);
  const { actions, savedIds, failure, dismissFailure, removal } =
    useTrailActions();
  return (
    <ReadList
      read={read}
      items={read.data?.trails ?? []}
      keyOf={({ id }) => id}
      renderItem={trail => (
        <TrailCard
          trail={trail}
          originName={originName}
          saved={savedIds.includes(trail.id)}
          {...actions}
        />
      )}
      empty={<EmptyNotice icon="map-search-outline" title={emptyText} />}
      header={
        <>
          <FailureBanner failure={failure} onDismiss={dismissFailure} />
          <AppText variant="heading">{title}</AppText>
          <SavedTrailRemovalSheet {...removal} />
        </>
      }
    />
  );
}

function MarkerList({
  topic,
  bounds,
}: {
  topic: 'pins' | 'landmarks';
  bounds: Bounds;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const position = useHere();
  const sortOrigin = position ?? centreOf(bounds);
  const { pins, pinsRead, landmarksRead } = useThingsInView(bounds);
  const describeDistance = (point: LatLng): string | undefined =>
    position
      ? t('map.away', { distance: format.distance(distanceM(position, point)) })
      : undefined;
  const read = topic === 'pins' ? pinsRead : landmarksRead;
  const header = read.data?.truncated && (
    <AppText variant="heading">{t('map.strip.zoomIn')}</AppText>
  );

  // A stored reply may cover only a corner of `bounds`, so its lack of items shows nothing.
  const unknownNotice = read.keptAtMs !== undefined && (
    <EmptyNotice
      icon="cloud-off-outline"
      tone="caution"
      title={t('common.notKnown')}
      hint={t('common.nothingKept')}
    />
  );

  return topic === 'pins' ? (
    <ReadList
      read={pinsRead}
      header={header}
      items={sortByDistance(
        pins.filter(pin => boundsContain(bounds, pin)),
        sortOrigin,
        pin => pin,
      )}
      keyOf={({ id }) => id}
      renderItem={pin => (
        <PinRow
          pin={pin}
          place={describeDistance(pin)}
          onOpen={pinId => navigation.navigate('PinDetail', { pinId })}
        />
      )}
      empty={
        unknownNotice || (
          <EmptyNotice
            icon="map-marker-outline"
            title={t('map.list.noPins')}
            hint={t('map.list.noPinsHint')}
          />
        )
      }
    />
  ) : (
    <ReadList
      read={landmarksRead}
      header={header}
      items={sortByDistance(
        landmarksRead.data?.landmarks ?? [],
        sortOrigin,
        landmarkSpot,
      )}
      keyOf={({ id }) => id}
      renderItem={landmark => (
        <LandmarkRow landmark={landmark} origin={position} />
      )}
      empty={
        unknownNotice || (
          <EmptyNotice
            icon="map-outline"
            title={t('map.list.noLandmarks')}
            hint={t('map.list.noLandmarksHint')}
          />
        )
      }
    />
  );
}

/** All that the map shows, for those who cannot see it or point at it. */
export function MapListScreen({ route }: ScreenProps<'MapList'>): ReactNode {
  const { t } = useTranslation();
  const { search, bounds } = route.params;
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('trails');
  return (
    <Page ownScroll title={t('map.list.title')}>
      <View style={styles.topics}>
        <ChoiceGroup
          labelHidden
          layout="pills"
          label={t('map.list.show')}
          choices={TOPICS.map(value => ({
            value,
            label: t(`map.list.${value}`),
          }))}
          value={topic}
          onChange={setTopic}
        />
      </View>
      {topic === 'trails' ? (
        <TrailList search={search} />
      ) : (
        <MarkerList key={topic} topic={topic} bounds={bounds} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  topics: { paddingHorizontal: space.l, paddingBottom: space.m },
});
