export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function metresPerDegreeLng(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Haversine distance. */
export function distanceM(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinLat * sinLat +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      sinLng *
      sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Clockwise from north, 0 to 360. Treats the ground as flat, as it is on foot. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const eastM = (to.lng - from.lng) * metresPerDegreeLng(from.lat);
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetBy(from: LatLng, eastM: number, northM: number): LatLng {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE_LAT,
    lng: from.lng + eastM / metresPerDegreeLng(from.lat),
  };
}

export function pointBetween(from: LatLng, to: LatLng, share: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}
