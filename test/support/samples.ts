import { offsetBy, type LatLng, type TrailForm } from '@evenway/core';
import type { LocalFile } from '../../mobile/src/ports/files.ts';

export const PRIVATE_TRAIL_FORM: TrailForm = {
  name: 'To the park',
  description: '',
  tags: [],
  visibility: 'private',
  trim: null,
};

/** A 300 m line due east of `start`. Its points are 50 m apart, below UNCHECKED_HOP_M. */
export function buildStraightLine(start: LatLng): LatLng[] {
  return Array.from({ length: 7 }, (_, index) =>
    offsetBy(start, index * 50, 0),
  );
}

export function buildPhotoFile(name: string, type = 'image/jpeg'): LocalFile {
  return { uri: `file:///photos/${name}`, name, type };
}
