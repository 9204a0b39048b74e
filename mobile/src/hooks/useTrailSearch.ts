import { NEARBY_RADIUS_M, toBbox, type CallReply } from '@evenway/core';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../store/session/slice.ts';
import type { Read } from '../utils/read.ts';
import type { TrailSearch } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

export interface TrailResults {
  read: Read<CallReply<'nearbyTrails'>>;
  /** Names the order in use, or what was found. */
  title: string;
  /** What to say if there are no trails. */
  whyEmpty: string;
}

export function useTrailSearch(search: TrailSearch | null): TrailResults {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useAppSelector(state => selectUser(state)?.mobilityProfile);
  const nearby = useRead(
    'nearbyTrails',
    search?.kind === 'nearby' ? { ...search.origin, ...search.filter } : null,
    { keepPrevious: true },
  );
  const inArea = useRead(
    'trailsInView',
    search?.kind === 'area'
      ? { bbox: toBbox(search.bounds), ...search.filter }
      : null,
  );

  if (!search) {
    return {
      read: nearby,
      title: t('map.strip.title'),
      whyEmpty: t('map.strip.noSearch'),
    };
  }
  const filteredOut =
    Object.values(search.filter).some(Boolean) && t('map.strip.noneFiltered');
  if (search.kind === 'nearby') {
    return {
      read: nearby,
      title: t(
        profile === 'wheelchair'
          ? 'map.strip.stepFreeFirst'
          : 'map.strip.nearest',
      ),
      whyEmpty:
        filteredOut ||
        t('map.strip.noneNearby', {
          distance: format.distance(NEARBY_RADIUS_M),
        }),
    };
  }
  const found =
    inArea.data &&
    (inArea.data.truncated
      ? t('map.strip.zoomIn')
      : t('map.strip.inArea', { count: inArea.data.trails.length }));
  return {
    read: inArea,
    title: found ?? t('map.strip.title'),
    whyEmpty: filteredOut || t('map.strip.noneInArea'),
  };
}
