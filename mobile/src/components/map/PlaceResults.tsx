import {
  distanceM,
  type CallReply,
  type LatLng,
  type Place,
} from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../utils/read.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { EmptyNotice } from '../common/EmptyNotice.tsx';
import type { IconName } from '../common/Icon.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { ListRow } from '../common/ListRow.tsx';
import { ReadList } from '../common/ReadList.tsx';

interface Props {
  read: Read<CallReply<'places'>>;
  origin: LatLng | null;
  onChoose(place: Place): void;
}

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  trail: 'map-marker-path',
  area: 'city-variant-outline',
  station: 'subway-variant',
  park: 'tree-outline',
  street: 'road',
  place: 'map-marker-outline',
};

export function PlaceResults({ read, origin, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const places = read.data?.places;
  useAnnouncement(places && t('map.search.found', { count: places.length }));
  return (
    <ReadList
      read={read}
      items={places ?? []}
      keyOf={({ trailId, name, lat, lng }) =>
        trailId ?? `${name} ${lat} ${lng}`
      }
      empty={
        <EmptyNotice
          icon="map-search-outline"
          title={t('map.search.none')}
          hint={t('map.search.noneHint')}
        />
      }
      renderItem={place => (
        <ListRow
          title={place.name}
          details={[
            [
              t(`map.placeKind.${place.kind}`),
              origin &&
                t('map.away', {
                  distance: format.distance(distanceM(origin, place)),
                }),
            ]
              .filter(Boolean)
              .join(' · '),
          ]}
          leading={<IconDisc icon={PLACE_ICONS[place.kind]} />}
          onPress={() => onChoose(place)}
        />
      )}
    />
  );
}
