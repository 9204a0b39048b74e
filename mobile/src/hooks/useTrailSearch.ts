import {
  NEARBY_RADIUS_M,
  toBbox,
  type CallReply,
  type TrailSummary,
} from '@evenway/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { selectMobilityProfile } from '../store/session/slice.ts';
import type { Read } from '../utils/read.ts';
import type { TrailSearch } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

export interface TrailResults {
  read: Read<CallReply<'nearbyTrails'>>;
  /** The sort order, the searched place, or the result count of an area search. */
  title: string;
  /** The place that distances are measured from. Undefined for the user's position. */
  originName: string | undefined;
  /** Explains an empty result. */
  emptyText: string;
}

/** The order follows the stepFree tag, which a trail's verdict can contradict. */
function describeWheelchairOrder(t: TFunction, trails: TrailSummary[]): string {
  const taggedTrails = trails.filter(({ tags }) => tags.includes('stepFree'));
  if (taggedTrails.length === 0) {
    return t('map.strip.nearest');
  }
  const blockedCount = taggedTrails.filter(
    ({ verdict }) => verdict === 'blocked',
  ).length;
  return blockedCount > 0
    ? t('map.strip.taggedFirstButBlocked', { count: blockedCount })
    : t('map.strip.taggedFirst');
}

export function useTrailSearch(search: TrailSearch | null): TrailResults {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useAppSelector(selectMobilityProfile);
  // One read per kind, so that `keepPrevious` never shows a place's distances as the user's.
  const readsByKind = {
    nearby: useRead(
      'nearbyTrails',
      search?.kind === 'nearby' ? { ...search.origin, ...search.filter } : null,
      { keepPrevious: true },
    ),
    place: useRead(
      'nearbyTrails',
      search?.kind === 'place' ? { ...search.origin, ...search.filter } : null,
    ),
    area: useRead(
      'trailsInView',
      search?.kind === 'area'
        ? { bbox: toBbox(search.bounds), ...search.filter }
        : null,
    ),
  };
  const read = readsByKind[search?.kind ?? 'nearby'];

  function getTitle(): string {
    if (search?.kind === 'place') {
      return t('map.strip.nearPlace', { name: search.placeName });
    }
    if (search?.kind === 'nearby') {
      return profile === 'wheelchair'
        ? describeWheelchairOrder(t, read.data?.trails ?? [])
        : t('map.strip.nearest');
    }
    const areaReply = readsByKind.area.data;
    if (!areaReply?.trails.length) {
      return t('map.strip.title');
    }
    return areaReply.truncated
      ? t('map.strip.zoomIn')
      : t('map.strip.inArea', { count: areaReply.trails.length });
  }

  function getEmptyText(): string {
    // Without the city's data, an empty result does not show that there are no trails.
    if (read.data?.cityTrails !== 'ready') {
      return t('map.strip.noneWithoutCity');
    }
    if (Object.values(search?.filter ?? {}).some(Boolean)) {
      return t('map.strip.noneFiltered');
    }
    return search?.kind === 'area'
      ? t('map.strip.noneInArea')
      : t('map.strip.noneNearby', {
          distance: format.distance(NEARBY_RADIUS_M),
        });
  }

  return {
    read,
    title: getTitle(),
    originName: search?.kind === 'place' ? search.placeName : undefined,
    emptyText: getEmptyText(),
  };
}
