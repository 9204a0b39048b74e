import {
  distanceM,
  measureLine,
  offsetBy,
  PIN_ON_TRAIL_M,
  pointAlong,
  type LatLng,
  type Pin,
} from '@evenway/core';
import { seededRandom } from '../../dev/walker/index.ts';
import { createCourse, walkRoute } from './guidedWalk.ts';
import { pinAt } from './lines.ts';

const MIN_NOTICE_M = 20;
/** An alert raised earlier than this does not count for the pass. */
const MAX_NOTICE_M = 150;
/** Drift and sparse fixes can hide for this long that a loop is being walked in reverse. */
const DIRECTION_KNOWN_M = 20;
const END_ERROR_FROM_M = 100;
/** The arrival distance, and four times the GPS error. */
const EARLY_ARRIVAL_M = 30;
/** Between these two distances a pin may count as in range of the line or out of it. */
const IN_RANGE_M = PIN_ON_TRAIL_M - 1.5;
const OUT_OF_RANGE_M = PIN_ON_TRAIL_M + 1.5;
/** Approaches closer together than this along the route may count as one pass. */
const SAME_PASS_M = 55;
/** On the first fix, GPS cannot tell whether a pin this near is ahead or behind. */
const START_RADIUS_M = 30;
const SAMPLE_M = 1;

interface Approach {
  alongM: number;
  awayM: number;
  furthestSincePreviousM: number;
  isEndpoint: boolean;
}

/** The part of the route on which an alert may be raised, and whether it must be. */
interface ExpectedAlert {
  earliestM: number;
  latestM: number;
  isRequired: boolean;
}

function findMinimum<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((minimum, item) =>
    getValue(item) < getValue(minimum) ? item : minimum,
  );
}

/** The points at which `route` stops coming closer to `pin`, where they may be in range of it. */
function findApproaches(routeSamples: LatLng[], pin: Pin) {
  const distancesM = routeSamples.map(point => distanceM(point, pin));
  const approaches: Approach[] = [];
  let furthestSincePreviousM = Infinity;
  distancesM.forEach((awayM, index) => {
    furthestSincePreviousM = Math.max(furthestSincePreviousM, awayM);
    if (
      awayM <= OUT_OF_RANGE_M &&
      awayM < (distancesM[index - 1] ?? Infinity) &&
      awayM <= (distancesM[index + 1] ?? Infinity)
    ) {
      approaches.push({
        alongM: index * SAMPLE_M,
        awayM,
        furthestSincePreviousM,
        isEndpoint: Math.min(index, distancesM.length - 1 - index) <= 2,
      });
      furthestSincePreviousM = 0;
    }
  });
  return approaches;
}

function groupApproaches(
  approaches: Approach[],
  startsGroup: (approach: Approach, previous: Approach) => boolean,
) {
  const groups: Approach[][] = [];
  approaches.forEach((approach, index) => {
    if (index === 0 || startsGroup(approach, approaches[index - 1])) {
      groups.push([]);
    }
    groups[groups.length - 1].push(approach);
  });
  return groups;
}

/**
 * Computed from the true route alone. A group of approaches is certainly a pass
 * of its own and needs one alert; each part of it that may have left the range
 * in between may have one too.
 */
function listExpectedAlerts(approaches: Approach[], obstacleAtM: number) {
  const groups = groupApproaches(
    approaches,
    (approach, previous) =>
      approach.furthestSincePreviousM > OUT_OF_RANGE_M &&
      approach.alongM - previous.alongM > SAME_PASS_M,
  );
  const atObstacle = findMinimum(approaches, ({ alongM }) =>
    Math.abs(alongM - obstacleAtM),
  );
  return groups.flatMap(group => {
    const main = group.includes(atObstacle)
      ? atObstacle
      : findMinimum(group, ({ awayM }) => awayM);
    // A route that only starts or ends near a pin that it passes elsewhere does not meet it there.
    const isMet =
      main.awayM <= IN_RANGE_M && !(main.isEndpoint && groups.length > 1);
    return groupApproaches(
      group,
      approach => approach.furthestSincePreviousM > IN_RANGE_M,
    ).map((part): ExpectedAlert => ({
      earliestM: group[0].alongM - MAX_NOTICE_M,
      latestM:
        (part.includes(main) ? main : part[part.length - 1]).alongM -
        MIN_NOTICE_M,
      isRequired: isMet && part.includes(main),
    }));
  });
}

/** Whether each alert matches an expected one of its own, and no required one is left over. */
function matchesExpected(
  [expected, ...remaining]: ExpectedAlert[],
  alertsM: number[],
): boolean {
  if (!expected) {
    return alertsM.length === 0;
  }
  const isTimely =
    alertsM[0] >= expected.earliestM && alertsM[0] <= expected.latestM;
  return (
    (isTimely && matchesExpected(remaining, alertsM.slice(1))) ||
    (!expected.isRequired && matchesExpected(remaining, alertsM))
  );
}

function findHazardFaults(
  routeSamples: LatLng[],
  { pin, atM }: { pin: Pin; atM: number },
  alertsM: number[],
  isReversedLoop: boolean,
) {
  const startM = isReversedLoop ? DIRECTION_KNOWN_M : 0;
  const expected = listExpectedAlerts(
    findApproaches(routeSamples, pin),
    atM,
  ).map(alert => ({ ...alert, latestM: Math.max(startM, alert.latestM) }));
  if (isReversedLoop || distanceM(routeSamples[0], pin) <= START_RADIUS_M) {
    expected.unshift({ earliestM: 0, latestM: startM, isRequired: false });
  }
  if (matchesExpected(expected, alertsM)) {
    return [];
  }
  const deadlinesM = expected
    .filter(({ isRequired }) => isRequired)
    .map(({ latestM }) => latestM);
  return [
    `pin ${pin.id}: expected alerts by [${deadlinesM}] m, got [${alertsM.map(Math.round)}] m`,
  ];
}

/**
 * Walks the whole of `points` with street noise, a rest and three random pins,
 * and compares guidance with the true positions. Every third seed has one fix
 * in six seconds.
 */
export function auditWalk(points: LatLng[], seed: number, isReversed: boolean) {
  const random = seededRandom(-seed);
  const route = measureLine(isReversed ? points.toReversed() : points);
  const obstacles = ['a', 'b', 'c'].map(id => {
    const atM = random() * route.lengthM;
    const [eastM, northM] = [random() * 8 - 4, random() * 8 - 4];
    return {
      atM,
      pin: pinAt(id, offsetBy(pointAlong(route, atM), eastM, northM)),
    };
  });
  const pins = obstacles.map(({ pin }) => pin);
  const { truth, views, getAlerts, getWalkedM } = walkRoute(
    createCourse(points, { pins }),
    [...route.points],
    {
      seed,
      noise: 'street',
      everyS: seed % 3 ? 1 : 6,
      rests: [
        { atM: random() * route.lengthM, seconds: 120 },
        { atM: Infinity, seconds: 60 },
      ],
    },
  );

  const isLoop = distanceM(points[0], points[points.length - 1]) < 20;
  const routeSamples = Array.from(
    { length: Math.ceil(route.lengthM / SAMPLE_M) + 1 },
    (_, index) => pointAlong(route, index * SAMPLE_M),
  );
  const faults = obstacles.flatMap(obstacle => {
    const alertsM = getAlerts('hazard')
      .filter(
        ({ hazard }) => hazard.kind === 'pin' && hazard.pin === obstacle.pin,
      )
      .map(getWalkedM);
    return findHazardFaults(
      routeSamples,
      obstacle,
      alertsM,
      isLoop && isReversed,
    );
  });
  const endErrorM = Math.max(
    ...truth.map(({ alongM }, index) =>
      alongM < END_ERROR_FROM_M
        ? 0
        : Math.abs(views[index].toEndM - (route.lengthM - alongM)),
    ),
  );
  const arrivalsM = getAlerts('arrived').map(alert =>
    Math.round(route.lengthM - getWalkedM(alert)),
  );
  if (arrivalsM.length !== 1 || arrivalsM[0] > EARLY_ARRIVAL_M) {
    faults.push(`arrived with [${arrivalsM}] m remaining`);
  }
  if (getAlerts('offRoute').length > 0) {
    faults.push('false off-route alert');
  }
  return {
    faults: faults.map(fault => `seed ${seed}: ${fault}`),
    endErrorM,
    arrivalsM,
  };
}

export function summariseAudits(audits: ReturnType<typeof auditWalk>[]) {
  const endErrorM = Math.round(
    Math.max(...audits.map(audit => audit.endErrorM)),
  );
  const arrivalM = Math.max(...audits.flatMap(audit => audit.arrivalsM));
  return {
    faults: audits.flatMap(audit => audit.faults),
    endErrorM,
    description: `${audits.length} walks, largest toEndM error ${endErrorM} m, earliest arrival ${arrivalM} m before the end`,
  };
}
