import { encodeLine, type Landmark, type LatLng } from '@evenway/core';

export function createLandmark(
  id: string,
  kind: Landmark['kind'],
  points: LatLng[],
): Landmark {
  return {
    id,
    kind,
    name: null,
    outline: encodeLine(points),
    surveyedAt: null,
  };
}
