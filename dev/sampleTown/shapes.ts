import { between, span, type Spot } from './plan.ts';

export function areaOf(shape: Spot[]): number {
  let twice = 0;
  shape.forEach((from, index) => {
    const to = shape[(index + 1) % shape.length];
    twice += from[0] * to[1] - to[0] * from[1];
  });
  return twice / 2;
}

export function middleOf(shape: Spot[]): Spot {
  const mean = (axis: number): number =>
    shape.reduce((sum, spot) => sum + spot[axis], 0) / shape.length;
  return [mean(0), mean(1)];
}

/** The part of a convex shape that lies `marginM` or more to the left of a line, and the cut's ends. */
export function leftOf(
  shape: Spot[],
  from: Spot,
  to: Spot,
  marginM = 0,
): { part: Spot[]; cut: Spot[] } {
  const length = span(from, to);
  const sides = shape.map(
    spot =>
      ((to[0] - from[0]) * (spot[1] - from[1]) -
        (to[1] - from[1]) * (spot[0] - from[0])) /
        length -
      marginM,
  );
  const part: Spot[] = [];
  const cut: Spot[] = [];
  sides.forEach((side, index) => {
    const next = (index + 1) % shape.length;
    if (side >= 0) {
      part.push(shape[index]);
    }
    if (side * sides[next] < 0) {
      const share = side / (side - sides[next]);
      cut.push(between(shape[index], shape[next], share));
      part.push(cut[cut.length - 1]);
    }
  });
  return { part, cut };
}

export function inset(shape: Spot[], marginM: number): Spot[] {
  return shape.reduce(
    (rest, from, index) =>
      leftOf(rest, from, shape[(index + 1) % shape.length], marginM).part,
    shape,
  );
}

/** Cuts a convex shape across its longest side, `share` of the way along it. */
export function halve(
  shape: Spot[],
  share: number,
  skew: number,
): { halves: Spot[][]; cut: Spot[] } {
  const [start, end] = shape
    .map((spot, index): [Spot, Spot] => [
      spot,
      shape[(index + 1) % shape.length],
    ])
    .reduce((best, side) => (span(...side) > span(...best) ? side : best));
  const from = between(start, end, share);
  const angle =
    Math.atan2(end[1] - start[1], end[0] - start[0]) + Math.PI / 2 + skew;
  const to: Spot = [from[0] + Math.cos(angle), from[1] + Math.sin(angle)];
  const { part, cut } = leftOf(shape, from, to);
  return { halves: [part, leftOf(shape, to, from).part], cut };
}
