import { distanceM, type LatLng } from '@evenway/core';
import type { VectorTileFeature } from '@mapbox/vector-tile';
import { clipPolyline, type Point } from 'lineclip';
import { fromTile, type TileAddress } from '../tileGrid.ts';

/** As much of a flight of steps as lies in one tile. */
export interface FlightPiece {
  tile: TileAddress;
  points: LatLng[];
  isCut: boolean;
}

/** Tiles round their coordinates apart, so the two sides of a cut differ a little. */
const CUT_TOLERANCE_M = 1.5;

export function flightPieces(
  feature: VectorTileFeature,
  tile: TileAddress,
): FlightPiece[] {
  const { extent } = feature;
  const isAtEdge = (point: Point): boolean =>
    point.some(value => value <= 0 || value > extent - 1);
  // Tiles repeat a margin of their neighbours. Cutting between two whole
  // coordinates gives every vertex to exactly one tile.
  const [low, high] = [-0.5, extent - 0.5];
  return feature
    .loadGeometry()
    .flatMap(line =>
      clipPolyline(
        line.map(({ x, y }) => [x, y]),
        [low, low, high, high],
      ),
    )
    .map(line => ({
      tile,
      points: line.map(([x, y]) => fromTile(tile, extent, { x, y })),
      isCut: isAtEdge(line[0]) || isAtEdge(line[line.length - 1]),
    }));
}

/** Follows a flight on from its last point through other tiles, using up their pieces. */
function extend(
  points: LatLng[],
  tile: TileAddress,
  unused: Set<FlightPiece>,
): LatLng[] {
  const end = points[points.length - 1];
  for (const piece of unused) {
    const onward = [piece.points, piece.points.toReversed()].find(
      ([start]) =>
        piece.tile !== tile && distanceM(start, end) <= CUT_TOLERANCE_M,
    );
    if (onward) {
      unused.delete(piece);
      return extend([...points, ...onward.slice(1)], piece.tile, unused);
    }
  }
  return points;
}

export function wholeFlights(pieces: FlightPiece[]): LatLng[][] {
  const flights = pieces
    .filter(({ isCut }) => !isCut)
    .map(({ points }) => points);
  const unused = new Set(pieces.filter(({ isCut }) => isCut));
  for (const piece of unused) {
    unused.delete(piece);
    const forwards = extend(piece.points, piece.tile, unused);
    flights.push(extend(forwards.toReversed(), piece.tile, unused));
  }
  return flights;
}
