import type { LatLng } from '@evenway/core';
import { byRiver, HALL_TOILET, PATHS, RAILWAY, STEPS } from './layout.ts';
import { onGround, type Spot } from './plan.ts';

const SPOTS = {
  /** On the walk from the hall, about 175 m in. */
  gardenWalkMiddle: [110, 65],
  gardenWalkEnd: PATHS.hallGarden[PATHS.hallGarden.length - 1],
  gardenToilet: HALL_TOILET,
  lotusLoop: PATHS.lotusLoop[16],
  promenade: byRiver(520, 76),
  towpath: byRiver(-1100, -76),
  oldTown: [-300, 330],
  pilgrimSteps: STEPS.pilgrimLower[0],
  centralStation: [90, RAILWAY.trackY],
  /** Between the two trails that lie more than 3 km from the hall. */
  farDistrict: [3750, 380],
} satisfies Record<string, Spot>;

export function sampleSpot(cityHall: LatLng, name: keyof typeof SPOTS): LatLng {
  return onGround(cityHall, SPOTS[name]);
}
