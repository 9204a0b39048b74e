import {
  lineLengthM,
  MIN_TRAIL_LENGTH_M,
  type CityGrade,
  type CityWarningKind,
  type LatLng,
  type Slope,
  type TrailTag,
} from '@evenway/core';
import { identifyPieces, type IdentifiedPiece } from './identifyPieces.ts';
import { joinPieces, type Chain } from './joinPieces.ts';
import {
  isGentle,
  listOnce,
  ofWhole,
  steepestSlope,
  type Piece,
} from './piece.ts';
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

/** The named ways that it is made of, where it starts, and what the surveyor noted. */
function describe(way: Way): string {
  const names = [...new Set(way.pieces.flatMap(piece => piece.name ?? []))];
  return [
    names.length > 1 && names.join(' – '),
    way.pieces[0].address,
    remarksOn(way),
  ]
    .filter(Boolean)
    .join('\n');
}

function toTrail(way: Way, name: string): CityTrail {
  const { pieces, points } = way;
  const grade = pieces[0].grade as CityGrade | null;
  const slope = steepestSlope(pieces.map(piece => piece.slope));
  const earned: [TrailTag, boolean][] = [
    ['stepFree', grade === 'good'],
    ['gentleSlope', isGentle(slope)],
    ['paved', pieces.every(piece => piece.paved)],
  ];
  const rowIds = pieces.flatMap(piece => piece.rowId ?? []);
  return {
    externalId: lowestId(way),
    rowIds: rowIds.length === pieces.length ? [...new Set(rowIds)] : [],
    name,
    description: describe(way),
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
  const ways: Way[] = [];
  const warnings: CityWarning[] = [];
  for (const way of joinPieces(identifyPieces(pieces))) {
    const { grade } = way.pieces[0];
    if (grade === 'poor') {
      const kind = way.points.length > 1 ? 'poorPath' : 'cityObstacle';
      warnings.push(toWarning(way, kind));
    } else if (lineLengthM(way.points) >= MIN_TRAIL_LENGTH_M) {
      ways.push(way);
    } else if (grade === 'fair') {
      warnings.push(toWarning(way, 'fairPath'));
    }
  }
  const names = distinctNames(ways);
  return {
    trails: ways.map((way, index) => toTrail(way, names[index])),
    warnings,
  };
}
