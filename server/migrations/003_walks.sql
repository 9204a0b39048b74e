-- Up Migration

CREATE TABLE walk (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  trail_id uuid REFERENCES trail ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('follow', 'record')),
  status text NOT NULL CHECK (status IN ('active', 'finished', 'discarded')),
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  distance_m int NOT NULL,
  duration_s int NOT NULL,
  -- The walker's profile at the time.
  mobility_profile text NOT NULL DEFAULT 'general',
  -- Finished, and covered the whole of its trail.
  completed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON walk (user_id, status, ended_at, id) INCLUDE (distance_m, duration_s);
CREATE INDEX ON walk (trail_id) WHERE trail_id IS NOT NULL;

CREATE TABLE walk_track (
  walk_id uuid PRIMARY KEY REFERENCES walk ON DELETE CASCADE,
  -- The fixes that passed the accuracy and speed filters.
  point_count int NOT NULL,
  -- An array of GeoJSON LineStrings, one for each stretch that counted.
  lines json NOT NULL
);

CREATE TRIGGER remember_deleted_id AFTER DELETE ON walk
FOR EACH ROW EXECUTE FUNCTION remember_deleted_id();
CREATE TRIGGER refuse_deleted_id AFTER INSERT ON walk
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_id();

CREATE FUNCTION count_completions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Lock first, so that the count sees whoever finished at the same moment.
  PERFORM FROM trail WHERE id IN (OLD.trail_id, NEW.trail_id) ORDER BY id FOR NO KEY UPDATE;
  UPDATE trail t SET completions = coalesce((
    SELECT jsonb_object_agg(mobility_profile, jsonb_build_object('people', people, 'lastAt', last_at))
    FROM (
      SELECT mobility_profile, count(DISTINCT user_id) AS people, iso_time(max(ended_at)) AS last_at
      FROM walk WHERE trail_id = t.id AND completed GROUP BY mobility_profile
    ) by_profile), '{}')
  WHERE id IN (OLD.trail_id, NEW.trail_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_new_completion AFTER INSERT ON walk
FOR EACH ROW WHEN (NEW.completed) EXECUTE FUNCTION count_completions();
CREATE TRIGGER count_changed_completion AFTER UPDATE ON walk
FOR EACH ROW WHEN (OLD.completed OR NEW.completed) EXECUTE FUNCTION count_completions();
CREATE TRIGGER count_deleted_completion AFTER DELETE ON walk
FOR EACH ROW WHEN (OLD.completed) EXECUTE FUNCTION count_completions();
