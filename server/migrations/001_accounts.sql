-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;

-- The form in which JavaScript writes a time, for times inside JSON.
CREATE FUNCTION iso_time(moment timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Tells every server process, once the transaction commits.
CREATE FUNCTION announce(event json) RETURNS void
LANGUAGE sql
RETURN pg_notify('evenway', event::text);

-- Phones choose ids and send again after a lost reply. A table with these two
-- triggers refuses a late repeat that would bring a deleted row back.
CREATE TABLE deleted_id (id uuid PRIMARY KEY);

CREATE FUNCTION remember_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_id VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE FUNCTION refuse_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM deleted_id WHERE id = NEW.id) THEN
    RAISE 'This id belonged to a row that was deleted' USING ERRCODE = 'EW410';
  END IF;
  RETURN NULL;
END $$;

CREATE TABLE account (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  nickname text,
  -- Folded by the server, since lower() depends on the database's locale.
  nickname_key text CONSTRAINT nickname_is_unique UNIQUE,
  mobility_profile text NOT NULL DEFAULT 'general'
    CHECK (mobility_profile IN ('wheelchair', 'walker', 'pram', 'general')),
  -- The name of a photo.
  avatar text,
  notifications boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Both the address and the code are keyed hashes.
CREATE TABLE sign_in_code (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limit (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  -- How often the refresh token has been traded in.
  generation int NOT NULL DEFAULT 0,
  rotated_at timestamptz NOT NULL DEFAULT now(),
  -- The first use of this generation's access token, which proves that the client received the pair.
  first_used_at timestamptz
);
CREATE INDEX ON session (user_id);

-- Kept for as long as an access token of the session could still be shown.
CREATE TABLE revoked_session (
  id uuid PRIMARY KEY,
  revoked_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION revoke_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO revoked_session (id) VALUES (OLD.id);
  PERFORM announce(json_build_object('type', 'signedOut', 'sessionId', OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_session AFTER DELETE ON session
FOR EACH ROW EXECUTE FUNCTION revoke_session();

-- The row is written before its file and deleted after it, so no file is ever lost track of.
CREATE TABLE photo (
  name text PRIMARY KEY,
  -- Null once the photo has been let go and its file awaits removal.
  owner_id uuid REFERENCES account ON DELETE SET NULL,
  upload_id uuid NOT NULL,
  -- A pin, or the account whose avatar this is.
  attached_to uuid,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, upload_id)
);
CREATE INDEX ON photo (attached_to);
