import { NEARBY_RADIUS_M, toBbox, type CallReply } from '@evenway/core';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../store/session/slice.ts';
import type { Read } from '../utils/read.ts';
import type { TrailSearch } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

/** `placeName` is set when the origin is a searched place instead of the user. */
export type MapSearch = TrailSearch & { placeName?: string };

export interface TrailResults {
  read: Read<CallReply<'nearbyTrails'>>;
  /** The sort order of a nearby search, or the result count of an area search. */
  title: string;
  /** Explains an empty result. */
  emptyText: string;
  isTruncated: boolean;
}

export function useTrailSearch(search: MapSearch | null): TrailResults {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useAppSelector(state => selectUser(state)?.mobilityProfile);
  const nearbyRead = useRead(
    'nearbyTrails',
    search?.kind === 'nearby' ? { ...search.origin, ...search.filter } : null,
    { keepPrevious: !search?.placeName },
  );
  const areaRead = useRead(
    'trailsInView',
    search?.kind === 'area'
      ? { bbox: toBbox(search.bounds), ...search.filter }
      : null,
  );
  const read = search?.kind === 'area' ? areaRead : nearbyRead;
  const isTruncated = areaRead.data?.truncated ?? false;

  function getTitle(): string {
    if (search?.placeName) {
      return t('map.strip.nearPlace', { name: search.placeName });
    }
    if (search?.kind === 'nearby') {
      return profile === 'wheelchair'
        ? t('map.strip.stepFreeFirst')
        : t('map.strip.nearest');
    }
    if (!areaRead.data?.trails.length) {
      return t('map.strip.title');
    }
    return isTruncated
      ? t('map.strip.zoomIn')
      : t('map.strip.inArea', { count: areaRead.data.trails.length });
  }

  function getEmptyText(): string {
    // Without the city's data, an empty result does not show that there are no trails.
    if (read.data?.cityTrails !== 'ready') {
      return t('map.strip.noneWithoutCity');
    }
    if (Object.values(search?.filter ?? {}).some(Boolean)) {
      return t('map.strip.noneFiltered');
    }
    return search?.kind === 'nearby'
      ? t('map.strip.noneNearby', {
          distance: format.distance(NEARBY_RADIUS_M),
        })
      : t('map.strip.noneInArea');
  }

  return { read, title: getTitle(), emptyText: getEmptyText(), isTruncated };
}
