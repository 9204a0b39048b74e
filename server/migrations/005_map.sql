-- Up Migration

CREATE TABLE landmark (
  id text PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('map', 'city')),
  kind text NOT NULL,
  name text,
  -- An encoded polyline.
  outline text NOT NULL,
  shape geometry(Geometry, 3857) NOT NULL,
  surveyed_at timestamptz
);
CREATE INDEX ON landmark USING gist (shape);

CREATE TABLE trail_landmark (
  trail_id uuid REFERENCES trail ON DELETE CASCADE,
  landmark_id text REFERENCES landmark ON DELETE CASCADE,
  -- The part of the landmark that lies by the trail.
  outline text NOT NULL,
  PRIMARY KEY (trail_id, landmark_id)
);
CREATE INDEX ON trail_landmark (landmark_id);

CREATE TABLE place (
  name text NOT NULL,
  search_key text NOT NULL,
  kind text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
