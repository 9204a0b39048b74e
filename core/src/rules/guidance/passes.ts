import type { LatLng } from '../../geo/index.ts';
import {
  closestApproaches,
  nearestStation,
  placeStations,
  runsNear,
  type NearStation,
  type Stations,
} from './stations.ts';
import type { WayPass } from './types.ts';

/** Approaches that differ by less than this are equally the place of a thing. */
const EQUALLY_CLOSE_M = 2.5;

interface Visit {
  first: number;
  last: number;
  approaches: (NearStation & { point: LatLng })[];
}

function least<Item>(items: Item[], value: (item: Item) => number): Item {
  return items.reduce((best, item) =>
    value(item) < value(best) ? item : best,
  );
}

function mergeOverlapping(visits: Visit[]): Visit[] {
  const merged: Visit[] = [];
  for (const visit of visits.sort((one, other) => one.first - other.first)) {
    const open = merged.at(-1);
    if (open && visit.first <= open.last + 1) {
      open.last = Math.max(open.last, visit.last);
      visit.approaches.forEach(approach => open.approaches.push(approach));
    } else {
      merged.push(visit);
    }
  }
  return merged;
}

/**
 * One pass for each time that the line comes within reach of a spot or an
 * outline. What is never within reach gets its passes where the line is nearest.
 */
export function passesOf(
  line: Stations,
  id: string,
  outline: readonly LatLng[],
  reachM: number,
): WayPass[] {
  const spots = placeStations(outline).points;
  const nearestM = spots.reduce(
    (best, spot) => Math.min(best, nearestStation(line, spot).awayM),
    Infinity,
  );
  const withinM = Math.max(reachM, nearestM + EQUALLY_CLOSE_M);
  const visits = spots.flatMap(point =>
    runsNear(line, point, withinM).map(run => ({
      first: run[0].station,
      last: run[run.length - 1].station,
      approaches: closestApproaches(run).map(near => ({ ...near, point })),
    })),
  );

  return mergeOverlapping(visits).flatMap(({ approaches }) => {
    const { awayM, point } = least(approaches, near => near.awayM);
    const closest = approaches.filter(
      near => near.awayM <= awayM + EQUALLY_CLOSE_M,
    );
    const from = least(closest, near => near.station).station;
    const to = least(closest, near => -near.station).station;
    // What lies just before a loop's end is not also passed at its start.
    const onlyAtAnEnd = to === 0 || from === line.points.length - 1;
    if (onlyAtAnEnd && awayM > nearestM + EQUALLY_CLOSE_M) {
      return [];
    }
    return {
      key: `${id}@${from}`,
      fromM: from * line.spacingM,
      toM: to * line.spacingM,
      point,
      awayM,
    };
  });
}
