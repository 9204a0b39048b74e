import { createHash } from 'node:crypto';
import {
  encodeLine,
  SLOPES,
  type CityGrade,
  type LatLng,
  type Slope,
} from '@evenway/core';

/** Null where the city has not graded the way, or in terms that we don't know. */
export type Grade = CityGrade | 'poor' | null;

/** One line or spot of a city's data, whichever provider it came from. */
export interface Piece {
  /** The provider's id. The parts of a multi-line share it. */
  rowId: string | null;
  /** A single point marks a spot. */
  points: LatLng[];
  grade: Grade;
  /** Pieces of different routes are not joined where each makes a trail alone. */
  route: string | null;
  name: string | null;
  /** What to call it when no piece of its trail has a name. */
  fallbackName: string;
  /** The neighbourhood, to tell namesakes apart. */
  locality: string | null;
  address: string | null;
  remark: string | null;
  slope: Slope | null;
  surface: string | null;
  paved: boolean;
  surveyedAt: string | null;
}

const WORST_GRADE_FIRST: readonly Grade[] = ['poor', 'fair', null, 'good'];

export function worstGrade(grades: readonly Grade[]): Grade {
  return WORST_GRADE_FIRST.find(grade => grades.includes(grade)) ?? null;
}

export function isGentle(slope: Slope | null): boolean {
  return slope === 'flat' || slope === 'gentle';
}

/** A steep part is worth telling of anyway, but "gentle" must be known of every part. */
export function steepestSlope(slopes: readonly (Slope | null)[]): Slope | null {
  const steepest = SLOPES.findLast(slope => slopes.includes(slope)) ?? null;
  return isGentle(steepest) && slopes.includes(null) ? null : steepest;
}

export function geometryHash(points: readonly LatLng[]): string {
  return createHash('sha256')
    .update(encodeLine(points))
    .digest('hex')
    .slice(0, 20);
}

/** A fact of a whole trail, which is not known unless it is known of every piece. */
export function ofWhole<Fact, Whole>(
  facts: readonly (Fact | null)[],
  combine: (known: Fact[]) => Whole,
): Whole | null {
  const known = facts.filter(fact => fact !== null);
  return known.length === facts.length ? combine(known) : null;
}

export function listOnce(texts: readonly string[]): string | null {
  return [...new Set(texts)].join(', ') || null;
}
