import type { LatLng } from '../../geo/index.ts';
import {
  closestApproaches,
  findNearestStation,
  placeStations,
  runsNear,
  type NearStation,
  type Stations,
} from './stations.ts';
import type { WayPass } from './types.ts';

/** Approaches that differ by less than this are equally the place of a thing. */
const EQUALLY_CLOSE_M = 2.5;
/** The warning distance. An alert for a closer second pass would overstate the distance to the first. */
const MIN_PASS_SEPARATION_M = 50;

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

/** Joins visits that overlap, or whose approaches lie within `MIN_PASS_SEPARATION_M` along `line`. */
function mergeVisits(line: Stations, visits: Visit[]): Visit[] {
  const merged: Visit[] = [];
  let lastApproach = -Infinity;
  for (const visit of visits.sort((one, other) => one.first - other.first)) {
    const previous = merged.at(-1);
    const { first, last, approaches } = visit;
    const separationM = (approaches[0].station - lastApproach) * line.spacingM;
    if (
      previous &&
      (first <= previous.last + 1 || separationM < MIN_PASS_SEPARATION_M)
    ) {
      previous.last = Math.max(previous.last, last);
      approaches.forEach(approach => previous.approaches.push(approach));
    } else {
      merged.push(visit);
    }
    lastApproach = Math.max(
      lastApproach,
      approaches[approaches.length - 1].station,
    );
  }
  return merged;
}

/**
 * One pass for each time that `line` comes within `reachM` of `outline`. What is
 * never within reach gets its passes where the line is nearest. A pass spans
 * every approach within `errorM`, such as several runs of a zigzag ramp.
 */
export function findPasses(
  line: Stations,
  id: string,
  outline: readonly LatLng[],
  reachM: number,
  errorM = 0,
): WayPass[] {
  const spots = placeStations(outline).points;
  const nearestM = spots.reduce(
    (best, spot) => Math.min(best, findNearestStation(line, spot).awayM),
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

  return mergeVisits(line, visits).flatMap(({ approaches }) => {
    const { awayM, point } = least(approaches, near => near.awayM);
    const closest = approaches.filter(
      near => near.awayM <= Math.max(errorM, awayM + EQUALLY_CLOSE_M),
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
