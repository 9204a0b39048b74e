import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPosition } from '@evenway/core';
import fc from 'fast-check';
import { buildTrails } from '../../server/src/openData/buildTrails.ts';
import { readSeoulDetails } from '../../server/src/openData/seoul/details.ts';
import { readSeoulRows } from '../../server/src/openData/seoul/rows.ts';
import { eastward, positions, seoulRow } from '../support/cityData.ts';

const build = rows => buildTrails(readSeoulRows(rows));
const rowWith = fields => seoulRow('1', eastward(0, 200), fields);
const trailWith = fields => build([rowWith(fields)]).trails[0];
const LEGEND = '우수(이동 좋음) \n보통(이동 가능)\n불량(이동 어려움)';

test('a row takes the worst grade that it gives, and an unknown one is never good', () => {
  for (const [subId, text, name, grade] of [
    ['1', '우수: 추천 길|', '0', 'good'],
    [1, null, '0', 'good'],
    ['1', '보통: 동반 시 가능|', '0', 'fair'],
    ['2', '우수(이동 좋음)|', '0', 'fair'],
    ['2', '불량: 비추천 길.|', '0', 'poor'],
    ['1', '우수|보통|', '0', 'fair'],
    ['1', '우수|', '솔숲_불량', 'poor'],
    ['1', '우수|', '솔숲(정문)보통', 'fair'],
    ['1', LEGEND, '0', 'good'],
    ['2', LEGEND, '0', 'fair'],
    ['1', '우수|기타|조명 불량|', '0', 'good'],
    ['9', '우수|', '0', null],
    [null, '우수|', '솔숲_우수', null],
    ['', '불량|', '0', 'poor'],
  ]) {
    const [piece] = readSeoulRows([
      rowWith({
        COT_THEME_SUB_ID: subId,
        COT_VALUE_01: text,
        COT_CONTS_NAME: name,
      }),
    ]);
    assert.equal(piece.grade, grade, `${subId}, ${text}, ${name}`);
  }
});

test('tags and slope claim only what the row says', () => {
  for (const [fields, slope, tags] of [
    [{}, 'flat', ['stepFree', 'gentleSlope']],
    [
      { COT_VALUE_03: 'PS_CA_a|PS_CB_b|' },
      'gentle',
      ['stepFree', 'gentleSlope'],
    ],
    [{ COT_VALUE_03: 'PS_CD_d|PS_CA_a|' }, 'verySteep', ['stepFree']],
    [{ COT_VALUE_03: 'PS_CA_a|기타|' }, null, ['stepFree']],
    [{ COT_VALUE_03: '' }, null, ['stepFree']],
    [{ COT_THEME_SUB_ID: '2' }, 'flat', ['gentleSlope']],
    [{ COT_THEME_SUB_ID: '7' }, 'flat', ['gentleSlope']],
  ]) {
    const trail = trailWith(fields);
    assert.deepEqual([trail.slope, trail.tags], [slope, tags]);
  }
});

test('the survey date is read in Seoul time', () => {
  assert.equal(trailWith({}).surveyedAt, '2021-02-22T07:52:34.000Z');
  assert.equal(trailWith({ COT_UPDATE_DATE: '2021-13-45' }).surveyedAt, null);
  assert.equal(trailWith({ COT_UPDATE_DATE: '0000-01-01' }).surveyedAt, null);
});

test('names lose grade words and underscores, or come from the address', () => {
  const road = '서울특별시 가람구 솔숲로3길 12-1';
  const lot = '서울특별시 가람구 솔숲동2가 산 7';
  for (const [given, roadAddress, lotAddress, name] of [
    ['솔숲역_가람공원_우수', road, lot, '솔숲역 가람공원'],
    ['2호선_솔숲역_우수2', road, lot, '2호선 솔숲역'],
    ['가람공원(우수)', road, lot, '가람공원'],
    ['가람공원(정문)우수', road, lot, '가람공원(정문)'],
    ['우수저류지 둘레길', road, lot, '우수저류지 둘레길'],
    ['Mill Pond Loop 2', road, lot, 'Mill Pond Loop 2'],
    ['0', road, lot, '가람구 솔숲로3길 산책로'],
    [0, '', lot, '가람구 솔숲동2가 산책로'],
    ['우수', null, null, '서울 산책로'],
  ]) {
    const trail = trailWith({
      COT_CONTS_NAME: given,
      COT_ADDR_FULL_NEW: roadAddress,
      COT_ADDR_FULL_OLD: lotAddress,
    });
    assert.equal(trail.name, name);
  }
});

test('namesakes are told apart by neighbourhood, then by number', () => {
  const rows = ['가동', '나동', '나동', '가동'].map((locality, index) =>
    seoulRow(String(index), eastward(0, 500 - index * 50, index * 100), {
      COT_CONTS_NAME: '가람천_우수',
      COT_ADDR_FULL_OLD: `서울특별시 가람구 ${locality} 1`,
    }),
  );
  assert.deepEqual(
    build(rows).trails.map(trail => trail.name),
    ['가람천', '가람천 (나동)', '가람천 (2)', '가람천 (3)'],
  );
});

test('poor lines, obstacles and short fair pieces are warnings, never trails', () => {
  const { trails, warnings } = build([
    seoulRow('1', eastward(0, 500), {
      COT_THEME_SUB_ID: '3',
      COT_VALUE_01: '기타|폭이 좁음|',
    }),
    seoulRow('2', [[0, 100]], { COT_THEME_SUB_ID: '4' }),
    seoulRow('3', [[0, 200]], { COT_THEME_SUB_ID: '3' }),
    seoulRow('4', eastward(0, 99, 300), { COT_THEME_SUB_ID: '2' }),
    seoulRow('5', eastward(0, 99, 400)),
    seoulRow('6', [[0, 500]]),
  ]);
  assert.deepEqual(trails, []);
  assert.deepEqual(
    warnings.map(({ kind, name }) => [kind, name]),
    [
      ['poorPath', 'Walk 1: 폭이 좁음'],
      ['cityObstacle', 'Walk 2'],
      ['cityObstacle', 'Walk 3'],
      ['fairPath', 'Walk 4'],
    ],
  );
});

test("an obstacle's name keeps the word that describes its defect", () => {
  const [piece] = readSeoulRows([
    rowWith({ COT_THEME_SUB_ID: '4', COT_CONTS_NAME: '방해물_데크 불량' }),
  ]);
  assert.equal(piece.name, '방해물 데크 불량');
});

test("a bulleted remark under the grade is in the trail's description", () => {
  const trail = trailWith({ COT_VALUE_01: '보통(이동 가능)\n- 입구에 4cm 턱' });
  assert.equal(trail.description, '입구에 4cm 턱');
});

test('a line that doubles back keeps every vertex', () => {
  const line = [...eastward(0, 200), [100, 0], [100, 80]];
  const [trail] = build([seoulRow('1', line)]).trails;
  assert.deepEqual(trail.points.map(toPosition), positions(line));
});

test('coordinates may be an array or text, and the parts of a multi-line are not bridged', () => {
  const line = positions(eastward(0, 200));
  assert.deepEqual(trailWith({ COT_COORD_DATA: line }), trailWith({}));
  const asText = line.map(position => position.map(String));
  assert.deepEqual(trailWith({ COT_COORD_DATA: asText }), trailWith({}));
  const parts = [line, positions(eastward(300, 500))];
  const { trails } = build([
    rowWith({ COT_COORD_TYPE: '4', COT_COORD_DATA: parts }),
  ]);
  assert.deepEqual(
    trails.map(trail => trail.points.length),
    [2, 2],
  );
  assert.notEqual(trails[0].externalId, trails[1].externalId);
});

test('a row without a sound line makes no trail', () => {
  const [start, end] = positions(eastward(0, 200));
  for (const fields of [
    { COT_COORD_DATA: '[]' },
    { COT_COORD_DATA: null },
    { COT_COORD_DATA: '[[126.9,' },
    { COT_COORD_DATA: [start, [0, 0], end] },
    { COT_COORD_DATA: [start.toReversed(), end.toReversed()] },
    { COT_COORD_TYPE: '5' },
    { COT_CONTS_STAT: '2' },
  ]) {
    assert.equal(trailWith(fields), undefined, JSON.stringify(fields));
  }
});

test('a row with no id is known by its geometry', () => {
  const { externalId, rowIds } = trailWith({ COT_CONTS_ID: null });
  assert.deepEqual(rowIds, []);
  assert.equal(
    trailWith({ COT_CONTS_ID: '', COT_CONTS_NAME: 'Renamed' }).externalId,
    externalId,
  );
  assert.notEqual(
    build([seoulRow(null, eastward(0, 300))]).trails[0].externalId,
    externalId,
  );
});

test('no value in one row spoils the others', () => {
  const field = fc.constantFrom(
    ...Object.keys(rowWith({ COT_VALUE_01: '', COT_ADDR_FULL_OLD: '' })),
  );
  const sound = seoulRow('sound', eastward(0, 200, 900));
  fc.assert(
    fc.property(fc.dictionary(field, fc.jsonValue()), fields =>
      build([rowWith(fields), sound]).trails.some(
        ({ name }) => name === 'Walk sound',
      ),
    ),
    { seed: 1 },
  );
});

test('details give the narrowest width and every surface, if every piece has them', () => {
  const wide = { COT_VALUE_02: 'PS_BA_1.8m이상|', COT_VALUE_05: 'PS_EA_블록|' };
  const narrow = {
    COT_VALUE_02: '1.2m이상|1.2m미만|',
    COT_VALUE_05: '기타|데크|블록|',
  };
  assert.deepEqual(readSeoulDetails([wide, narrow]), {
    width: '< 1.2 m',
    surface: '블록, 데크',
  });
  assert.deepEqual(readSeoulDetails([wide, { COT_VALUE_02: '90cm' }]), {
    width: '90cm',
    surface: null,
  });
});

test('a width is written with symbols where its form is recognised', () => {
  for (const [value, expected] of [
    ['1.8m이상|', '≥ 1.8 m'],
    ['90cm 이하|', '≤ 90 cm'],
    ['1.2~1.8m|', '1.2–1.8 m'],
    ['1.2m이상 1.8m미만|', '1.2–1.8 m'],
    ['일부 구간 1m미만|', '일부 구간 1m미만'],
  ]) {
    assert.equal(readSeoulDetails([{ COT_VALUE_02: value }]).width, expected);
  }
});
