import { VIEW_LANDMARK_COUNT } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { readLandmarksInView } from '../db/landmarks.ts';
import { findTrailsNamed } from '../db/places.ts';
import { found } from '../lib/refusal.ts';
import { RESULTS_OF_EACH_SORT } from '../map/placeIndex.ts';
import type { TopicHandlers } from './handlers.ts';

/** A Korean keyboard shows a syllable's first letter alone until its vowel is typed. */
const HALF_TYPED_SYLLABLE = /(?<=[가-힣]\s*)[ㄱ-ㅎ]$/;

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
    }),

    async places({ q, lat = cityHall.lat, lng = cityHall.lng }, { userId }) {
      const near = { lat, lng };
      const query = q.replace(HALF_TYPED_SYLLABLE, '');
      const trails = await findTrailsNamed(
        db,
        userId,
        query,
        near,
        RESULTS_OF_EACH_SORT,
      );
      return { places: streetMap.places.search(query, near, trails) };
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
