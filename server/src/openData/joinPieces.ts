import {
  bearingDeg,
  distanceM,
  measureLine,
  MIN_TRAIL_LENGTH_M,
  pointAlong,
  type LatLng,
} from '@evenway/core';
import { findNearEnds } from './junctions.ts';
import type { Piece } from './piece.ts';

/** Pieces in walking order, and the one line that they make. */
export interface Chain<Part extends Piece> {
  pieces: Part[];
  points: LatLng[];
}

/** Piece `n` starts at end `2n` and finishes at end `2n + 1`. */
interface End<Part extends Piece = Piece> {
  piece: Part;
  point: LatLng;
  pieceLengthM: number;
  /** The way that the piece leads from here. */
  headingDeg: number;
  near: number[];
}

interface Link {
  from: number;
  to: number;
  cost: number;
}

const HEADING_OVER_M = 15;
const SPUR_UNDER_M = 50;
// A link costs its turn in degrees, so each of these outweighs all below it.
const SPUR_COST = 200;
const OTHER_NAME_COST = 400;

const otherEnd = (end: number): number => end ^ 1;
const isStart = (end: number): boolean => end % 2 === 0;

function endsOf<Part extends Piece>(pieces: readonly Part[]): End<Part>[] {
  const near = findNearEnds(
    pieces.flatMap(({ points }) => [points[0], points[points.length - 1]]),
  );
  return pieces.flatMap((piece, index) => {
    const line = measureLine(piece.points);
    const endAt = (end: number, atM: number, towardM: number): End<Part> => {
      const point = pointAlong(line, atM);
      return {
        piece,
        point,
        pieceLengthM: line.lengthM,
        headingDeg: bearingDeg(point, pointAlong(line, towardM)),
        near: near[end].filter(other => other !== otherEnd(end)),
      };
    };
    return [
      endAt(2 * index, 0, HEADING_OVER_M),
      endAt(2 * index + 1, line.lengthM, line.lengthM - HEADING_OVER_M),
    ];
  });
}

/** Whether a short line or a point, such as steps or a bollard, lies in the gap between the ends `from` and `to`. */
function hasPieceBetween(ends: End[], from: number, to: number): boolean {
  const measureGapM = (first: number, second: number): number =>
    distanceM(ends[first].point, ends[second].point);
  const gapM = measureGapM(from, to);
  return ends[from].near.some(
    end =>
      end !== to &&
      end !== otherEnd(to) &&
      ends[end].pieceLengthM < SPUR_UNDER_M &&
      measureGapM(from, end) < gapM &&
      measureGapM(otherEnd(end), to) < gapM,
  );
}

function isSpur(ends: End[], end: number): boolean {
  const { piece, pieceLengthM, near } = ends[end];
  const leadsOn = (next: number): boolean =>
    ends[next].piece.grade === piece.grade && !near.includes(next);
  return pieceLengthM < SPUR_UNDER_M && !ends[otherEnd(end)].near.some(leadsOn);
}

/** At a fork, a walker keeps to the name, passes dead ends by, and goes straight on. */
function costOf(ends: End[], from: number, to: number): number {
  const angleDeg = Math.abs(ends[from].headingDeg - ends[to].headingDeg);
  return (
    (ends[from].piece.name === ends[to].piece.name ? 0 : OTHER_NAME_COST) +
    (isSpur(ends, from) || isSpur(ends, to) ? SPUR_COST : 0) +
    Math.abs(180 - angleDeg) +
    distanceM(ends[from].point, ends[to].point)
  );
}

function isJoinable({ grade, points }: Piece): boolean {
  return grade !== 'poor' && points.length > 1;
}

function findLinks(ends: End[]): Link[] {
  return ends.flatMap(({ piece, near }, from) =>
    near
      .filter(
        to =>
          to > from &&
          isJoinable(piece) &&
          isJoinable(ends[to].piece) &&
          ends[to].piece.grade === piece.grade &&
          !hasPieceBetween(ends, from, to),
      )
      .map(to => ({ from, to, cost: costOf(ends, from, to) })),
  );
}

/** Gives each end one partner at most, best link first, and closes no ring. */
function pairEnds(ends: End[]): Map<number, number> {
  const partners = new Map<number, number>();
  // These two are kept right only for the free ends of each chain.
  const farEnd = ends.map((_, end) => otherEnd(end));
  const chainM = ends.map(end => end.pieceLengthM);
  const links = findLinks(ends).sort((a, b) => a.cost - b.cost);
  for (const { from, to } of links) {
    const isFree = !partners.has(from) && !partners.has(to);
    const areTwoTrails =
      ends[from].piece.route !== ends[to].piece.route &&
      Math.min(chainM[from], chainM[to]) >= MIN_TRAIL_LENGTH_M;
    if (isFree && farEnd[from] !== to && !areTwoTrails) {
      partners.set(from, to).set(to, from);
      const [head, tail] = [farEnd[from], farEnd[to]];
      farEnd[head] = tail;
      farEnd[tail] = head;
      chainM[head] = chainM[tail] = chainM[from] + chainM[to];
    }
  }
  return partners;
}

/**
 * Joins lines of one grade that meet end to end. A point or a poor line forms a
 * chain of its own. The piece with the lowest index wins ties and sets the direction.
 */
export function joinPieces<Part extends Piece>(
  pieces: readonly Part[],
): Chain<Part>[] {
  const ends = endsOf(pieces);
  const partners = pairEnds(ends);
  const joined = new Set<Part>();
  const chains: Chain<Part>[] = [];

  /** The ends at which a walker enters each piece, from this one on. */
  function entriesFrom(first: number): number[] {
    const entries: number[] = [];
    let entry: number | undefined = first;
    while (entry !== undefined) {
      entries.push(entry);
      entry = partners.get(otherEnd(entry));
    }
    return entries;
  }

  pieces.forEach((earliest, index) => {
    if (joined.has(earliest)) {
      return;
    }
    const backwards = entriesFrom(2 * index + 1);
    const entries = entriesFrom(otherEnd(backwards[backwards.length - 1]));
    const points = entries
      .flatMap(entry => {
        const drawn = ends[entry].piece.points;
        return isStart(entry) ? drawn : drawn.toReversed();
      })
      .filter(
        ({ lat, lng }, at, all) =>
          at === 0 || lat !== all[at - 1].lat || lng !== all[at - 1].lng,
      );
    const chain = { pieces: entries.map(entry => ends[entry].piece), points };
    chain.pieces.forEach(piece => joined.add(piece));
    chains.push(chain);
  });
  return chains;
}
