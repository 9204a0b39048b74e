import { boundsOf, padBounds, type LatLng } from '@evenway/core';
import { drawBlocks } from './blocks.ts';
import { drawLandscape } from './landscape.ts';
import { drawPlaces } from './places.ts';
import { createSheet } from './sheet.ts';
import { drawMainRoads } from './streets.ts';
import { writeArchive } from './tileWriter.ts';

const REACH_M = 6000;

/** Writes the invented town's street map. The same hall gives the same bytes. */
export async function writeSampleArchive(
  path: string,
  cityHall: LatLng,
): Promise<void> {
  const sheet = createSheet(cityHall);
  drawBlocks(sheet);
  drawLandscape(sheet);
  drawMainRoads(sheet);
  drawPlaces(sheet);
  await writeArchive(path, {
    features: sheet.features,
    bounds: padBounds(boundsOf([cityHall]), REACH_M),
    attribution: 'Sample Town, an invented place',
  });
}
