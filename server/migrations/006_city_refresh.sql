-- Up Migration

-- One row: the state of the periodic download of the city's trails.
CREATE TABLE city_refresh (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  -- Hash of the provider settings that the last attempt used.
  settings_hash text,
  due_at timestamptz NOT NULL DEFAULT 'epoch',
  -- Consecutive failed attempts with those settings.
  failure_count int NOT NULL DEFAULT 0,
  -- The last successful download with those settings.
  fetched_at timestamptz
);
INSERT INTO city_refresh DEFAULT VALUES;

CREATE TABLE city_trail (
  trail_id uuid PRIMARY KEY REFERENCES trail ON DELETE CASCADE,
  -- Ids of the provider's rows that were joined into the trail.
  row_ids text[] NOT NULL,
  -- Hash of every imported value, so that a refresh can skip unchanged trails.
  digest text NOT NULL
);
