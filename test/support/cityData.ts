import { offsetBy, toPosition } from '@evenway/core';

export const CITY_HALL = { lat: 37.566501, lng: 126.978462 };

/** Positions from pairs of metres east and north of the city hall. */
export const positions = line =>
  line.map(([eastM, northM]) => toPosition(offsetBy(CITY_HALL, eastM, northM)));

export const eastward = (fromM, toM, northM = 0) => [
  [fromM, northM],
  [toM, northM],
];

/** An invented row of Seoul's theme: a good, flat line unless `fields` say otherwise. */
export function seoulRow(id, line, fields = {}) {
  const [start = []] = positions(line);
  return {
    COT_CONTS_ID: id,
    COT_CONTS_NAME: `Walk ${id}`,
    COT_CONTS_STAT: '1',
    COT_COORD_TYPE: line.length === 1 ? '1' : '3',
    COT_COORD_DATA: JSON.stringify(line.length === 1 ? [] : positions(line)),
    COT_COORD_X: start[0],
    COT_COORD_Y: start[1],
    COT_THEME_SUB_ID: '1',
    COT_VALUE_03: 'PS_CA_평지|',
    COT_UPDATE_DATE: '2021-02-22 16:52:34',
    ...fields,
  };
}

/** An invented segment of a trail layer, accessible unless `properties` say otherwise. */
export function trailFeature(id, line, properties = {}) {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: positions(line) },
    properties: {
      FID: id,
      Title: 'Mill Trail',
      Surface: 'Asphalt',
      Access: 'Yes',
      ...properties,
    },
  };
}

export const LAYER_FIELDS = {
  name: 'Title',
  id: 'FID',
  surface: 'Surface',
  access: { field: 'Access', yes: 'Yes', no: 'No' },
};
