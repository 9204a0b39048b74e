-- Up Migration

-- Geometry is in Web Mercator, which covers the whole globe but stretches with
-- latitude. This gives the map units that make up so many metres near a geometry,
-- on the sphere that the app's haversine distance uses.
CREATE FUNCTION map_units(metres float8, near geometry) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN metres * cosh(ST_YMax(near) / 6378137) * (6378137 / 6371008.8)::float8;

-- Domains rather than CHECK constraints, which PostgreSQL parses again for every statement
-- that updates the table. Each pin updates the counters of several trails.
CREATE DOMAIN trail_visibility AS text CHECK (VALUE IN ('private', 'friends', 'public'));
CREATE DOMAIN trail_origin AS text CHECK (VALUE IN ('city', 'recorded', 'imported'));
CREATE DOMAIN trail_grade AS text CHECK (VALUE IN ('good', 'fair'));
CREATE DOMAIN trail_slope AS text CHECK (VALUE IN ('flat', 'gentle', 'steep', 'verySteep'));

CREATE TABLE trail (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES account ON DELETE SET NULL,
  deleted_at timestamptz,
  hidden boolean NOT NULL DEFAULT false,
  visibility trail_visibility NOT NULL,
  origin trail_origin NOT NULL,
  name text NOT NULL,
  tags text[] NOT NULL DEFAULT '{}',

  -- Written with the line.
  length_m int NOT NULL DEFAULT 0,
  gap_count int NOT NULL DEFAULT 0,
  -- Encoded polylines with a space between them.
  outline text NOT NULL DEFAULT '',
  box geometry(Geometry, 3857),
  start_lat float8,
  start_lng float8,

  -- Counted when their sources are written, so that a list reads one row for each trail.
  open_pin_count int NOT NULL DEFAULT 0,
  blocking_pin_count int NOT NULL DEFAULT 0,
  steps_count int NOT NULL DEFAULT 0,
  warning_count int NOT NULL DEFAULT 0,
  toilet_count int NOT NULL DEFAULT 0,
  bench_count int NOT NULL DEFAULT 0,
  rating_sum int NOT NULL DEFAULT 0,
  rating_count int NOT NULL DEFAULT 0,
  shown_tags text[] GENERATED ALWAYS AS (tags
    || CASE WHEN toilet_count > 0 THEN ARRAY['toilet'] END
    || CASE WHEN bench_count > 0 THEN ARRAY['bench'] END) STORED,
  -- {mobility profile: {people, lastAt}}
  completions jsonb NOT NULL DEFAULT '{}',

  -- The city's survey.
  city_grade trail_grade,
  slope trail_slope,
  external_id text UNIQUE,
  surface text,
  width text,
  surveyed_at timestamptz,
  details_pending boolean NOT NULL DEFAULT false,

  -- The name, folded for searching.
  search_key text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
) WITH (fillfactor = 80, toast_tuple_target = 4000);
CREATE INDEX ON trail USING gist (box) WHERE deleted_at IS NULL;
CREATE INDEX ON trail (owner_id, created_at, id);

-- A trail with a hazard never has the verdict `suits`, so that search can skip it.
CREATE FUNCTION has_hazard(t trail) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN t.open_pin_count + t.steps_count + t.warning_count + t.gap_count > 0;

-- The line as spatial searches need it. A typical one stays uncompressed in its row.
CREATE TABLE trail_line (
  trail_id uuid PRIMARY KEY REFERENCES trail ON DELETE CASCADE,
  -- Copied from the trail, for the partial indexes.
  step_free boolean NOT NULL,
  has_hazard boolean NOT NULL,
  line geometry(LineString, 3857) NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON trail_line USING gist (line);
CREATE INDEX ON trail_line USING gist (line) WHERE step_free;
CREATE INDEX ON trail_line USING gist (line) WHERE NOT has_hazard;

-- The same line in short sections, for finding what lies along it. Their bounding boxes
-- follow the line closely, so the cost of a search does not grow with the area that it spans.
CREATE TABLE trail_section (
  trail_id uuid NOT NULL REFERENCES trail_line ON DELETE CASCADE,
  section geometry(LineString, 3857) NOT NULL
);
CREATE INDEX ON trail_section USING gist (section);
CREATE INDEX ON trail_section (trail_id);

-- The line as it is sent: a GeoJSON LineString, and the points at which gaps begin.
CREATE TABLE trail_path (
  trail_id uuid PRIMARY KEY REFERENCES trail ON DELETE CASCADE,
  gaps int[] NOT NULL,
  path json NOT NULL
) WITH (toast_tuple_target = 8160);

-- For the owner alone: the GeoJSON lines before trimming, and {startM, endM} once chosen.
CREATE TABLE trail_original (
  trail_id uuid PRIMARY KEY REFERENCES trail ON DELETE CASCADE,
  trim json,
  lines json NOT NULL
);

CREATE TABLE saved_trail (
  user_id uuid REFERENCES account ON DELETE CASCADE,
  trail_id uuid REFERENCES trail ON DELETE CASCADE,
  saved_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, trail_id)
);
CREATE INDEX ON saved_trail (trail_id);

CREATE FUNCTION copy_flags_to_line() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.tags <> OLD.tags OR has_hazard(NEW) <> has_hazard(OLD) THEN
    UPDATE trail_line SET step_free = 'stepFree' = ANY (NEW.tags), has_hazard = has_hazard(NEW)
    WHERE trail_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_flags_to_line AFTER UPDATE ON trail
FOR EACH ROW EXECUTE FUNCTION copy_flags_to_line();
