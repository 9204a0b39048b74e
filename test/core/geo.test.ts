import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  bearingDeg,
  boundsContain,
  boundsOf,
  centreOf,
  decodeLine,
  distanceM,
  encodeLine,
  fromBbox,
  fromLineString,
  lineLengthM,
  measureLine,
  nearestOnLine,
  offsetBy,
  padBounds,
  pointAlong,
  sliceLine,
  toBbox,
  toLineString,
} from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { at, lineOf } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';

const anyOffsetM = fc.integer({ min: -500, max: 500 });
const anyLocalPoint = fc
  .tuple(anyOffsetM, anyOffsetM)
  .map(([eastM, northM]) => at(eastM, northM));
const anyLine = fc.array(anyLocalPoint, { minLength: 1, maxLength: 8 });
const anyFraction = fc.double({ min: 0, max: 1, noNaN: true });
const anyCity = fc.record({
  lat: fc.integer({ min: -65, max: 65 }),
  lng: fc.integer({ min: -179, max: 179 }),
});

test('a degree of latitude is 111.195 km', () => {
  assertNear(
    distanceM({ lat: 37, lng: 127 }, { lat: 38, lng: 127 }),
    111_195,
    1,
  );
});

test('a degree of longitude is half as long at 60° as at the equator', () => {
  assertNear(distanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 1 }), 55_597, 1);
});

test('antipodes are half a circumference apart', () => {
  assertNear(
    distanceM({ lat: 37, lng: 127 }, { lat: -37, lng: -53 }),
    20_015_114,
    1,
  );
});

test('an offset in metres has that length at any latitude', () => {
  assertProperty(
    fc.property(anyCity, anyOffsetM, anyOffsetM, (origin, eastM, northM) => {
      const actualM = distanceM(origin, offsetBy(origin, eastM, northM));
      assertNear(actualM, Math.hypot(eastM, northM), 0.1);
    }),
  );
});

test('bearings run clockwise from north', () => {
  const bearings = lineOf([0, 50], [50, 50], [50, 0], [0, -50], [-50, 0]).map(
    target => Math.round(bearingDeg(at(0, 0), target)),
  );
  assert.deepEqual(bearings, [0, 45, 90, 180, 270]);
});

test('pointAlong follows corners and repeated points', () => {
  const line = measureLine(lineOf([0, 0], [100, 0], [100, 0], [100, 50]));
  assertNear(distanceM(pointAlong(line, 120), at(100, 20)), 0, 0.01);
});

test('pointAlong clamps to the ends of the line', () => {
  const line = measureLine(lineOf([0, 0], [100, 0]));
  assert.deepEqual([pointAlong(line, -5), pointAlong(line, 500)], line.points);
});

test('a slice has the length of its range', () => {
  assertProperty(
    fc.property(anyLine, anyFraction, anyFraction, (points, first, second) => {
      const line = measureLine(points);
      const fromM = Math.min(first, second) * line.lengthM;
      const toM = Math.max(first, second) * line.lengthM;
      assertNear(lineLengthM(sliceLine(line, fromM, toM)), toM - fromM, 0.1);
    }),
  );
});

test('nearestOnLine projects between vertices', () => {
  const line = measureLine(lineOf([0, 0], [1000, 0]));
  const { alongM, awayM } = nearestOnLine(line, at(400, 30));
  assert.deepEqual([alongM, awayM].map(Math.round), [400, 30]);
});

test('no point of a line is closer than the one that nearestOnLine finds', () => {
  assertProperty(
    fc.property(
      anyLine,
      anyLocalPoint,
      anyFraction,
      (points, target, fraction) => {
        const line = measureLine(points);
        const other = pointAlong(line, fraction * line.lengthM);
        const { point } = nearestOnLine(line, target);
        return distanceM(point, target) <= distanceM(other, target) + 0.1;
      },
    ),
  );
});

test('bounds contain every point that they were made from', () => {
  assertProperty(
    fc.property(anyLine, points =>
      points.every(point => boundsContain(boundsOf(points), point)),
    ),
  );
});

test('padBounds adds its margin in metres on every side', () => {
  const bounds = padBounds(boundsOf([at(0, 0)]), 100);
  const countInside = radiusM =>
    lineOf([radiusM, 0], [-radiusM, 0], [0, radiusM], [0, -radiusM]).filter(
      point => boundsContain(bounds, point),
    ).length;
  assert.deepEqual([countInside(99), countInside(101)], [4, 0]);
});

test('a bbox is west, south, east, north', () => {
  const bounds = fromBbox([126, 37, 128, 38]);
  assert.deepEqual(centreOf(bounds), { lat: 37.5, lng: 127 });
  assert.deepEqual(toBbox(bounds), [126, 37, 128, 38]);
});

test('GeoJSON has longitude first', () => {
  const points = [{ lat: 37, lng: 127 }];
  assert.deepEqual(toLineString(points).coordinates, [[127, 37]]);
  assert.deepEqual(fromLineString(toLineString(points)), points);
});

test('an encoded line decodes to within a metre', () => {
  assertProperty(
    fc.property(anyLine, points => {
      const decoded = decodeLine(encodeLine(points));
      return points.every(
        (point, index) => distanceM(point, decoded[index]) < 1,
      );
    }),
  );
});
