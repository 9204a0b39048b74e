import { toPosition, type LatLng } from '@evenway/core';
import type { Geometry, Position } from 'geojson';
import type { Name } from './names.ts';
import { lineOnGround, onGround, type Spot } from './plan.ts';
import type { MapFeature } from './tileWriter.ts';

type Tags = Record<string, string>;

/** Collects what is drawn on the plan as OpenMapTiles features on the ground. */
export interface Sheet {
  features: MapFeature[];
  point(layer: string, tags: Tags, spot: Spot, name?: Name): void;
  line(layer: string, tags: Tags, line: Spot[], name?: Name): void;
  areas(layer: string, tags: Tags, ...shapes: Spot[][]): void;
  way(tags: Tags, line: Spot[], name?: Name): void;
}

/** By layer or class. Anything else is in every zoom. */
const FIRST_ZOOM: Record<string, number | undefined> = {
  building: 14,
  poi: 13,
  transportation_name: 13,
  path: 13,
  minor: 12,
};

export function createSheet(cityHall: LatLng): Sheet {
  const features: MapFeature[] = [];
  const positions = (line: Spot[]): Position[] =>
    lineOnGround(cityHall, line).map(toPosition);

  function add(layer: string, tags: Tags, geometry: Geometry, name?: Name) {
    features.push({
      type: 'Feature',
      layer,
      minZoom: FIRST_ZOOM[layer] ?? FIRST_ZOOM[tags.class],
      properties: name ? { ...tags, name: name[1], 'name:en': name[0] } : tags,
      geometry,
    });
  }

  const sheet: Sheet = {
    features,
    point(layer, tags, spot, name) {
      const coordinates = toPosition(onGround(cityHall, spot));
      add(layer, tags, { type: 'Point', coordinates }, name);
    },
    line(layer, tags, line, name) {
      const coordinates = positions(line);
      add(layer, tags, { type: 'LineString', coordinates }, name);
    },
    areas(layer, tags, ...shapes) {
      const coordinates = shapes
        .filter(shape => shape.length > 2)
        .map(shape => [positions([...shape, shape[0]])]);
      if (coordinates.length > 0) {
        add(layer, tags, { type: 'MultiPolygon', coordinates });
      }
    },
    way(tags, line, name) {
      sheet.line('transportation', tags, line);
      if (name) {
        sheet.line('transportation_name', { class: tags.class }, line, name);
      }
    },
  };
  return sheet;
}
