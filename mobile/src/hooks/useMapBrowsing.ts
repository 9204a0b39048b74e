import type { Bounds, LatLng, Place, TrailFilter } from '@evenway/core';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useCamera, type Camera } from '../components/map/useCamera.ts';
import type { CameraTarget, MapRegion } from '../ports/mapView.ts';
import { selectFix, selectNearbyOrigin } from '../store/position/slice.ts';
import type { RootState } from '../store/rootReducer.ts';
import type { TrailSearch } from '../utils/routes.ts';
import { useAppSelector } from './useStore.ts';

const NEIGHBOURHOOD_ZOOM = 14.6;

export interface MapBrowsing {
  camera: Camera;
  initialCamera: CameraTarget;
  view: Bounds | null;
  search: TrailSearch | null;
  /** The last place search result that the user chose. */
  place: Place | null;
  filter: TrailFilter;
  /** The map has been moved since the trails on it were fetched. */
  moved: boolean;
  setFilter(filter: TrailFilter): void;
  onRegionChange(region: MapRegion): void;
  zoomBy(levels: number, center?: LatLng): void;
  /** Centres the map on `place` and searches for trails around it. */
  showPlace(place: Place): void;
  searchArea(): void;
  locate(): void;
}

/** Camera and trail search state of the Map screen. `home` is the user's position, or else the city hall. */
export function useMapBrowsing(home: LatLng): MapBrowsing {
  const store = useStore<RootState>();
  const camera = useCamera();
  const origin = useAppSelector(selectNearbyOrigin);
  const [view, setView] = useState<Bounds | null>(null);
  const [area, setArea] = useState<Bounds | null>(null);
  const [place, setPlace] = useState<Place | null>(null);
  const [moved, setMoved] = useState(false);
  const [filter, setFilter] = useState<TrailFilter>({});

  const followsUser = !moved && !area && !place;
  const { lat, lng } = home;
  useEffect(() => {
    if (followsUser) {
      camera.moveTo({
        center: selectFix(store.getState()) ?? { lat, lng },
        zoom: NEIGHBOURHOOD_ZOOM,
      });
    }
  }, [camera, store, followsUser, lat, lng]);

  function buildSearch(): TrailSearch | null {
    if (area) {
      return { kind: 'area', bounds: area, filter };
    }
    if (place) {
      return {
        kind: 'place',
        origin: { lat: place.lat, lng: place.lng },
        placeName: place.name,
        filter,
      };
    }
    return origin && { kind: 'nearby', origin, filter };
  }

  function searchArea(): void {
    setMoved(false);
    setArea(view);
  }

  return {
    camera,
    initialCamera: { center: home, zoom: NEIGHBOURHOOD_ZOOM },
    view,
    search: buildSearch(),
    place,
    filter,
    moved,
    setFilter: nextFilter => {
      setFilter(nextFilter);
      // Without a position there is no nearby search for the filter to apply to.
      if (!buildSearch()) {
        searchArea();
      }
    },
    onRegionChange: ({ bounds, byGesture }) => {
      setView(bounds);
      setMoved(before => before || byGesture);
    },
    zoomBy: (levels, center) => {
      setMoved(true);
      camera.zoomBy(levels, center);
    },
    showPlace: nextPlace => {
      setMoved(false);
      setArea(null);
      setPlace(nextPlace);
      camera.moveTo({ center: nextPlace, zoom: NEIGHBOURHOOD_ZOOM });
    },
    searchArea,
    locate: () => {
      setMoved(false);
      setArea(null);
      setPlace(null);
      camera.moveTo({
        center: selectFix(store.getState()) ?? home,
        zoom: NEIGHBOURHOOD_ZOOM,
      });
    },
  };
}
