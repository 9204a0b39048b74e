import {
  AVENUES,
  CROSS_STREETS,
  DIAGONALS,
  HILL,
  QUAYS,
  RAILWAY,
} from './layout.ts';
import type { Name } from './names.ts';
import {
  blobHolds,
  inShortHops,
  onRim,
  rim,
  through,
  type Spot,
} from './plan.ts';
import type { Sheet } from './sheet.ts';

function onHillCircle([x, y]: Spot): Spot {
  return onRim(HILL, Math.atan2(y - HILL.centre[1], x - HILL.centre[0]));
}

/** Draws a street, ending it at the road round the hill wherever it would climb. */
export function drawStreet(
  sheet: Sheet,
  roadClass: string,
  line: Spot[],
  name?: Name,
): void {
  const spots = inShortHops(line);
  const climbs = spots.map(spot => blobHolds(HILL, spot));
  const runs: Spot[][] = [[]];
  spots.forEach((spot, index) => {
    if (!climbs[index]) {
      runs[runs.length - 1].push(spot);
    } else if (climbs[index - 1] === false) {
      runs[runs.length - 1].push(onHillCircle(spot));
    } else if (climbs[index + 1] === false) {
      runs.push([onHillCircle(spot)]);
    }
  });
  for (const run of runs.filter(({ length }) => length > 1)) {
    sheet.way({ class: roadClass }, run, name);
  }
}

export function drawMainRoads(sheet: Sheet): void {
  const [west, east] = [AVENUES[0][0], AVENUES[AVENUES.length - 1][0]];
  const south = CROSS_STREETS[0][0];
  const north = CROSS_STREETS[CROSS_STREETS.length - 1][0];

  for (const [x, roadClass, ...name] of AVENUES.slice(1, -1)) {
    const stretch = (from: number, to: number): void =>
      drawStreet(sheet, roadClass, through(x, from, x, to), name);
    stretch(south, QUAYS.south);
    if (roadClass === 'minor') {
      stretch(QUAYS.north, RAILWAY.south);
      stretch(RAILWAY.north, north);
    } else {
      stretch(QUAYS.north, north);
      sheet.way(
        { class: roadClass, brunnel: 'bridge' },
        through(x, QUAYS.south, x, QUAYS.north),
        [name[0].replace('Avenue', 'Bridge'), name[1].replace(/로$/, '교')],
      );
    }
  }
  for (const [y, roadClass, ...name] of CROSS_STREETS.slice(1, -1)) {
    drawStreet(sheet, roadClass, through(west, y, east, y), name);
  }
  for (const [line, ...name] of DIAGONALS) {
    drawStreet(sheet, 'secondary', line, name);
  }
  sheet.way({ class: 'tertiary' }, rim(HILL), ['Beacon Circle', '봉화둘레로']);
  for (const y of [RAILWAY.trackY - 4, RAILWAY.trackY + 4]) {
    sheet.way({ class: 'rail', subclass: 'rail' }, through(west, y, east, y));
  }
}
