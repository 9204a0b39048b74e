-- Up Migration

CREATE TABLE landmark (
  id text PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('map', 'city')),
  kind text NOT NULL,
  name text,
  -- For a toilet, where the map says.
  access text,
  wheelchair text,
  -- An encoded polyline.
  outline text NOT NULL,
  shape geometry(Geometry, 3857) NOT NULL,
  surveyed_at timestamptz
);
CREATE INDEX ON landmark USING gist (shape);

CREATE FUNCTION landmark_json(l landmark, shown_outline text) RETURNS json
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  jsonb_build_object(
    'id', l.id, 'kind', l.kind, 'name', l.name,
    'outline', shown_outline, 'surveyedAt', iso_time(l.surveyed_at))
  || jsonb_strip_nulls(jsonb_build_object('access', l.access, 'wheelchair', l.wheelchair))
)::json;

CREATE TABLE trail_landmark (
  trail_id uuid REFERENCES trail ON DELETE CASCADE,
  landmark_id text REFERENCES landmark ON DELETE CASCADE,
  -- The part of the landmark that lies by the trail.
  outline text NOT NULL,
  PRIMARY KEY (trail_id, landmark_id)
);
CREATE INDEX ON trail_landmark (landmark_id);

-- Trails still to be checked against a new map. A restart carries on from here.
CREATE TABLE trail_to_relink (trail_id uuid PRIMARY KEY);

-- One row, naming the archive that the places and mapped landmarks came from.
CREATE TABLE map_import (version text PRIMARY KEY);

CREATE TABLE place (
  id int PRIMARY KEY,
  name text NOT NULL,
  english_name text,
  kind text NOT NULL,
  prominence int NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);

-- A trail's folded name from each of its characters onwards. Any part of a name,
-- even one syllable, is then the start of a row, and a search reads only its matches.
CREATE TABLE trail_name_part (
  is_start boolean,
  part text COLLATE "C",
  trail_id uuid,
  PRIMARY KEY (is_start, part, trail_id)
);

CREATE FUNCTION name_part(search_key text, start int) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN substr(search_key, start, 24);

CREATE FUNCTION index_trail_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  FOR start IN 1..coalesce(length(OLD.search_key), 0) LOOP
    DELETE FROM trail_name_part
    WHERE is_start = (start = 1) AND part = name_part(OLD.search_key, start) AND trail_id = OLD.id;
  END LOOP;
  INSERT INTO trail_name_part
  SELECT DISTINCT start = 1, name_part(NEW.search_key, start), NEW.id
  FROM generate_series(1, length(NEW.search_key)) start
  WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER index_trail_name AFTER INSERT OR DELETE ON trail
FOR EACH ROW EXECUTE FUNCTION index_trail_name();
CREATE TRIGGER index_changed_trail_name AFTER UPDATE OF search_key, deleted_at ON trail
FOR EACH ROW WHEN ((OLD.search_key, OLD.deleted_at) IS DISTINCT FROM (NEW.search_key, NEW.deleted_at))
EXECUTE FUNCTION index_trail_name();
