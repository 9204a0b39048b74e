import { offsetBy, type LatLng, type Pin } from '@evenway/core';

export const START_MS = Date.UTC(2027, 0, 4, 1);
const ORIGIN = { lat: 37.5663, lng: 126.9779 };

/** Metres east and north of a fixed place. */
export const at = (eastM: number, northM: number) =>
  offsetBy(ORIGIN, eastM, northM);

export const lineOf = (...corners: number[][]) =>
  corners.map(([eastM, northM]) => at(eastM, northM));

export function zigzag(runs: number, runM: number, landingM: number) {
  return Array.from({ length: runs }, (_, run) => {
    const ends = lineOf([0, run * landingM], [runM, run * landingM]);
    return run % 2 ? ends.reverse() : ends;
  }).flat();
}

function closedCurve(place: (angle: number) => LatLng) {
  return Array.from({ length: 49 }, (_, index) =>
    place((index * Math.PI) / 24),
  );
}

/** The lines on which the nearest point misleads, each in a random size. */
export const AWKWARD_LINES: Record<string, (random: () => number) => LatLng[]> =
  {
    loop(random) {
      const [wideM, highM] = [30 + random() * 70, 20 + random() * 60];
      return closedCurve(angle =>
        at(wideM * Math.cos(angle), highM * Math.sin(angle)),
      );
    },
    outAndBack(random) {
      const [eastM, northM] = [60 + random() * 120, 30 + random() * 100];
      const apartM = random() < 0.5 ? 0 : random() * 4;
      return lineOf(
        [0, 0],
        [eastM, 0],
        [eastM, northM],
        [eastM - apartM, apartM],
        [0, apartM],
      );
    },
    figureEight(random) {
      const [wideM, highM] = [60 + random() * 60, 25 + random() * 35];
      const phase = random() < 0.5 ? 0 : random() * 2 * Math.PI;
      return closedCurve(angle =>
        at(
          wideM * Math.sin(angle + phase),
          highM * Math.sin(2 * (angle + phase)),
        ),
      );
    },
    zigzag(random) {
      const ramp = zigzag(
        5 + 2 * Math.floor(random() * 4),
        15 + random() * 25,
        2 + random() * 6,
      );
      return [at(-60, 0), ...ramp, offsetBy(ramp[ramp.length - 1], 60, 0)];
    },
    sideBranches(random) {
      const [firstM, secondM] = [20 + random() * 70, 20 + random() * 70];
      return lineOf(
        [0, 0],
        [70, 0],
        [70, firstM],
        [70, 0],
        [140, 0],
        [150, -secondM],
        [140, 0],
        [220, 0],
      );
    },
  };

export function pinAt(
  id: string,
  point: LatLng,
  fields: Partial<Pin> = {},
): Pin {
  const createdAt = new Date(START_MS).toISOString();
  return {
    id,
    ...point,
    trailId: null,
    accuracyM: 5,
    category: 'step',
    note: '',
    photoUrls: [],
    status: 'open',
    resolveCount: 0,
    lastConfirmedAt: createdAt,
    createdAt,
    ...fields,
  };
}
