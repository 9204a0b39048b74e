import { seededRandom } from '../walker/index.ts';
import {
  AVENUES,
  BROOKSIDE,
  CROSS_STREETS,
  DIAGONALS,
  DISTRICTS,
  HILL,
  PARKS,
  QUAYS,
  RAILWAY,
  type District,
  type Extent,
} from './layout.ts';
import { streetName } from './names.ts';
import { blobHolds, box, span, type Spot } from './plan.ts';
import { areaOf, halve, inset, leftOf, middleOf } from './shapes.ts';
import type { Sheet } from './sheet.ts';
import { drawStreet } from './streets.ts';

const HILL_AND_VERGE = { ...HILL, radiusM: HILL.radiusM + 10 };
const NAMED_STREET_M = 150;
const SEED = 2021;

/** Above 1 in town, falling to 0 over the outskirts. */
function densityAt(spot: Spot): number {
  return Math.max(
    (3400 - span(spot, [0, 0])) / 900,
    (1050 - span(spot, [3650, 200])) / 450,
  );
}

function districtAt(spot: Spot): District {
  return DISTRICTS.reduce((nearest, district) =>
    span(spot, district.centre) < span(spot, nearest.centre)
      ? district
      : nearest,
  );
}

function isKeptOpen([west, south]: Extent): boolean {
  return (
    south === QUAYS.south ||
    south === RAILWAY.south ||
    (west === BROOKSIDE.west && south >= QUAYS.north) ||
    PARKS.some(([park]) => park[0] === west && park[1] === south)
  );
}

function splitByDiagonal(square: Spot[]): Spot[][] {
  for (const [line] of DIAGONALS) {
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1], line[index]];
      if (span(middleOf([from, to]), middleOf(square)) < 1) {
        return [leftOf(square, from, to).part, leftOf(square, to, from).part];
      }
    }
  }
  return [square];
}

/** The land between the main roads, from the centre outwards. */
function quarters(): Spot[][] {
  const fromHall = (shape: Spot[]): number => span(middleOf(shape), [0, 0]);
  return AVENUES.slice(1)
    .flatMap(([east], column) =>
      CROSS_STREETS.slice(1).map(([north], row): Extent => [
        AVENUES[column][0],
        CROSS_STREETS[row][0],
        east,
        north,
      ]),
    )
    .filter(extent => !isKeptOpen(extent))
    .flatMap(extent => splitByDiagonal(box(...extent)))
    .sort((first, second) => fromHall(first) - fromHall(second));
}

/** Cuts each quarter into blocks with side streets, and each block into plots. */
export function drawBlocks(sheet: Sheet): void {
  const random = seededRandom(SEED);
  const spread = (reach: number): number => (random() * 2 - 1) * reach;
  let namedStreets = 0;

  function plotsOf(shape: Spot[], sizeM: number): Spot[][] {
    return areaOf(shape) < sizeM ** 2 * (0.6 + random())
      ? [shape]
      : halve(shape, 0.5 + spread(0.14), 0).halves.flatMap(half =>
          plotsOf(half, sizeM),
        );
  }

  function drawCountry(shape: Spot[]): void {
    for (const field of plotsOf(shape, 260)) {
      const cover = ['farmland', 'farmland', 'grass', 'wood'].at(random() * 6);
      if (cover) {
        sheet.areas('landcover', { class: cover }, inset(field, 5));
      }
    }
  }

  function drawBlock(block: Spot[], { plotM }: District): void {
    const land = inset(block, 7);
    if (random() < 0.035) {
      sheet.areas('landcover', { class: 'grass', subclass: 'park' }, land);
      return;
    }
    const builtShare = Math.min(0.9, 0.25 + densityAt(middleOf(block)) * 0.5);
    const buildings = plotsOf(land, plotM)
      .filter(plot => plot.length > 3 && random() < builtShare)
      .map(plot => inset(plot, plotM * (0.04 + random() * 0.07)))
      .filter(walls => areaOf(walls) > 50)
      .filter(walls => !walls.some(spot => blobHolds(HILL_AND_VERGE, spot)));
    sheet.areas('building', {}, ...buildings);
  }

  function divide(shape: Spot[]): void {
    const middle = middleOf(shape);
    const district = districtAt(middle);
    if (densityAt(middle) < random() * 0.6) {
      drawCountry(shape);
    } else if (areaOf(shape) < district.blockM ** 2 * (0.6 + random())) {
      drawBlock(shape, district);
    } else {
      const skew = spread(district.crookedness);
      const { halves, cut } = halve(shape, 0.5 + spread(0.17), skew);
      const isNamed = span(cut[0], cut[1]) > NAMED_STREET_M;
      const name = isNamed ? streetName(namedStreets++) : undefined;
      drawStreet(sheet, 'minor', cut, name);
      halves.forEach(divide);
    }
  }

  quarters().forEach(divide);
}
