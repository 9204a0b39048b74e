-- Up Migration

-- One row: when the city's trails were last fetched, and last tried.
CREATE TABLE city_refresh (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  fetched_at timestamptz,
  tried_at timestamptz
);
INSERT INTO city_refresh DEFAULT VALUES;
