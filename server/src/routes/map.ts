import { VIEW_LANDMARK_COUNT } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { readLandmarksInView } from '../db/landmarks.ts';
import { found } from '../lib/refusal.ts';
import { searchPlaces } from '../map/searchPlaces.ts';
import { getTrailCredit } from '../openData/credit.ts';
import type { TopicHandlers } from './handlers.ts';

export function mapHandlers({
  settings,
  db,
  streetMap,
}: AppContext): TopicHandlers<'map'> {
  const { cityHall } = settings;
  return {
    city: () => ({
      cityHall,
      timeZone: settings.cityTimeZone,
      hasMap: streetMap.archive !== null,
      mapCredit: streetMap.archive?.credit ?? '',
      trailCredit: getTrailCredit(settings),
    }),

    async places({ q, lat = cityHall.lat, lng = cityHall.lng }, { userId }) {
      const search = { viewerId: userId, query: q, near: { lat, lng } };
      return { places: await searchPlaces(db, streetMap.places, search) };
    },

    async landmarksInView({ bbox }) {
      const landmarks = await readLandmarksInView(
        db,
        bbox,
        VIEW_LANDMARK_COUNT + 1,
      );
      return {
        landmarks: landmarks.slice(0, VIEW_LANDMARK_COUNT),
        truncated: landmarks.length > VIEW_LANDMARK_COUNT,
      };
    },

    trailThumbnail: async ({ trailId }, { userId }) =>
      found(await streetMap.thumbnail(userId, trailId)),
  };
}
