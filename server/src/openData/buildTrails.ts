import {
  lineLengthM,
  MIN_TRAIL_LENGTH_M,
  SLOPES,
  type CityGrade,
  type CityWarningKind,
  type LatLng,
  type Slope,
  type TrailTag,
} from '@evenway/core';
import { identifyPieces, type IdentifiedPiece } from './identifyPieces.ts';
import { joinPieces, type Chain } from './joinPieces.ts';
import { listOnce, ofWhole, type Piece } from './piece.ts';
import { distinctNames, nameOf } from './trailNames.ts';

export interface CityTrail {
  externalId: string;
  /** The provider's rows that it is made of. Empty if one of them has no id. */
  rowIds: string[];
  name: string;
  description: string;
  points: LatLng[];
  grade: CityGrade | null;
  slope: Slope | null;
  surface: string | null;
  tags: TrailTag[];
  surveyedAt: string | null;
}

export interface CityWarning {
  id: string;
  kind: CityWarningKind;
  name: string;
  points: LatLng[];
  surveyedAt: string | null;
}

export interface CityData {
  trails: CityTrail[];
  warnings: CityWarning[];
}

type Way = Chain<IdentifiedPiece>;

function lowestId({ pieces }: Way): string {
  return pieces.reduce((a, b) => (b.rank < a.rank ? b : a)).id;
}

function oldestSurvey({ pieces }: Way): string | null {
  return ofWhole(
    pieces.map(piece => piece.surveyedAt),
    times => times.sort()[0],
  );
}

function remarksOn({ pieces }: Way): string | null {
  return listOnce(pieces.flatMap(piece => piece.remark ?? []));
}

function toTrail(way: Way, name: string): CityTrail {
  const { pieces, points } = way;
  const grade = pieces[0].grade as CityGrade | null;
  const slope = ofWhole(
    pieces.map(piece => piece.slope),
    slopes => SLOPES.findLast(steepest => slopes.includes(steepest)) ?? null,
  );
  const earned: [TrailTag, boolean][] = [
    ['stepFree', grade === 'good'],
    ['gentleSlope', slope === 'flat' || slope === 'gentle'],
    ['paved', pieces.every(piece => piece.paved)],
  ];
  const rowIds = pieces.flatMap(piece => piece.rowId ?? []);
  return {
    externalId: lowestId(way),
    rowIds: rowIds.length === pieces.length ? [...new Set(rowIds)] : [],
    name,
    description: [pieces[0].address, remarksOn(way)].filter(Boolean).join('\n'),
    points,
    grade,
    slope,
    surface: ofWhole(
      pieces.map(piece => piece.surface),
      listOnce,
    ),
    tags: earned.flatMap(([tag, isEarned]) => (isEarned ? tag : [])),
    surveyedAt: oldestSurvey(way),
  };
}

function toWarning(way: Way, kind: CityWarningKind): CityWarning {
  return {
    id: lowestId(way),
    kind,
    name: [nameOf(way.pieces).name, remarksOn(way)].filter(Boolean).join(': '),
    points: way.points,
    surveyedAt: oldestSurvey(way),
  };
}

/** Joins a city's pieces into trails, and keeps what to beware of as warnings. */
export function buildTrails(pieces: readonly Piece[]): CityData {
  const walkable: IdentifiedPiece[] = [];
  const warnings: CityWarning[] = [];
  for (const piece of identifyPieces(pieces)) {
    const { grade, points } = piece;
    const alone = { pieces: [piece], points };
    if (grade === 'poor') {
      warnings.push(
        toWarning(alone, points.length > 1 ? 'poorPath' : 'cityObstacle'),
      );
    } else if (points.length > 1) {
      walkable.push(piece);
    } else if (grade === 'fair') {
      warnings.push(toWarning(alone, 'fairPath'));
    }
  }

  const ways: Way[] = [];
  for (const way of joinPieces(walkable)) {
    if (lineLengthM(way.points) >= MIN_TRAIL_LENGTH_M) {
      ways.push(way);
    } else if (way.pieces[0].grade === 'fair') {
      warnings.push(toWarning(way, 'fairPath'));
    }
  }
  const names = distinctNames(ways);
  return {
    trails: ways.map((way, index) => toTrail(way, names[index])),
    warnings,
  };
}
