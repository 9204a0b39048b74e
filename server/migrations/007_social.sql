-- Up Migration

-- A hidden account is excluded from search, and cannot publish or add friends.
ALTER TABLE account ADD hidden boolean NOT NULL DEFAULT false;

-- A trigger rather than a query in the server, which would add a round trip to every pin.
CREATE FUNCTION reject_hidden_author() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  author_id uuid;
BEGIN
  IF TG_TABLE_NAME = 'trail' THEN
    author_id := NEW.owner_id;
  ELSE
    author_id := NEW.author_id;
  END IF;
  IF EXISTS (SELECT FROM account WHERE id = author_id AND hidden) THEN
    RAISE 'Account % is hidden', author_id USING ERRCODE = 'EW403';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER reject_hidden_author AFTER INSERT OR UPDATE OF name, description, visibility ON trail
FOR EACH ROW WHEN (NEW.owner_id IS NOT NULL AND NEW.visibility <> 'private' AND NEW.deleted_at IS NULL)
EXECUTE FUNCTION reject_hidden_author();
CREATE TRIGGER reject_hidden_author AFTER INSERT ON pin
FOR EACH ROW EXECUTE FUNCTION reject_hidden_author();
CREATE TRIGGER reject_hidden_editor AFTER UPDATE OF category, note, photos ON pin
FOR EACH ROW WHEN ((NEW.category, NEW.note) <> (OLD.category, OLD.note) OR NOT NEW.photos <@ OLD.photos)
EXECUTE FUNCTION reject_hidden_author();
CREATE TRIGGER reject_hidden_author AFTER INSERT ON pin_comment
FOR EACH ROW EXECUTE FUNCTION reject_hidden_author();
CREATE TRIGGER reject_hidden_editor AFTER UPDATE OF body ON pin_comment
FOR EACH ROW WHEN (NEW.body <> '') EXECUTE FUNCTION reject_hidden_author();

-- Every suffix of every nickname_key, which turns a substring search into an index range scan.
CREATE TABLE nickname_suffix (
  is_full_key boolean,
  suffix text COLLATE "C",
  user_id uuid,
  PRIMARY KEY (is_full_key, suffix, user_id)
);

CREATE FUNCTION index_nickname() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  FOR start_index IN 1 .. coalesce(length(OLD.nickname_key), 0) LOOP
    DELETE FROM nickname_suffix
    WHERE (is_full_key, suffix, user_id) = (start_index = 1, substr(OLD.nickname_key, start_index), OLD.id);
  END LOOP;
  INSERT INTO nickname_suffix
  SELECT start_index = 1, substr(NEW.nickname_key, start_index), NEW.id
  FROM generate_series(1, length(NEW.nickname_key)) start_index;
  RETURN NULL;
END $$;

CREATE TRIGGER index_nickname AFTER INSERT OR DELETE ON account
FOR EACH ROW EXECUTE FUNCTION index_nickname();
CREATE TRIGGER index_changed_nickname AFTER UPDATE ON account
FOR EACH ROW WHEN (OLD.nickname_key IS DISTINCT FROM NEW.nickname_key)
EXECUTE FUNCTION index_nickname();

CREATE TABLE friendship (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX one_friendship_per_pair
ON friendship (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX ON friendship (requester_id, status);
CREATE INDEX ON friendship (addressee_id, status);

CREATE TABLE block (
  blocker_id uuid REFERENCES account ON DELETE CASCADE,
  blocked_id uuid REFERENCES account ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON block (blocked_id, blocker_id);

-- A copy of `friendship` and `block`, so that an access check reads one row.
CREATE TABLE account_relations (
  user_id uuid PRIMARY KEY,
  friend_ids uuid[] NOT NULL DEFAULT '{}',
  blocked_ids uuid[] NOT NULL DEFAULT '{}',
  blocker_ids uuid[] NOT NULL DEFAULT '{}'
);

-- A foreign key would fail while an account's deletion cascades to its friendships, which update its row.
CREATE FUNCTION mirror_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO account_relations VALUES (NEW.id);
  ELSE
    DELETE FROM account_relations WHERE user_id = OLD.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mirror_account AFTER INSERT OR DELETE ON account
FOR EACH ROW EXECUTE FUNCTION mirror_account();

CREATE FUNCTION mirror_friendship() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'accepted' THEN
    UPDATE account_relations
    SET friend_ids = array_remove(array_remove(friend_ids, OLD.requester_id), OLD.addressee_id)
    WHERE user_id IN (OLD.requester_id, OLD.addressee_id);
  END IF;
  IF NEW.status = 'accepted' THEN
    UPDATE account_relations
    SET friend_ids = friend_ids || array_remove(ARRAY[NEW.requester_id, NEW.addressee_id], user_id)
    WHERE user_id IN (NEW.requester_id, NEW.addressee_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mirror_friendship AFTER INSERT OR UPDATE OR DELETE ON friendship
FOR EACH ROW EXECUTE FUNCTION mirror_friendship();

CREATE FUNCTION mirror_block() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    UPDATE account_relations SET
      blocked_ids = array_remove(blocked_ids, OLD.blocked_id),
      blocker_ids = array_remove(blocker_ids, OLD.blocker_id)
    WHERE user_id IN (OLD.blocker_id, OLD.blocked_id);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    UPDATE account_relations SET
      blocked_ids = blocked_ids || array_remove(ARRAY[NEW.blocked_id], user_id),
      blocker_ids = blocker_ids || array_remove(ARRAY[NEW.blocker_id], user_id)
    WHERE user_id IN (NEW.blocker_id, NEW.blocked_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mirror_block AFTER INSERT OR UPDATE OR DELETE ON block
FOR EACH ROW EXECUTE FUNCTION mirror_block();

CREATE TABLE review (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trail_id uuid NOT NULL REFERENCES trail ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  rating int NOT NULL CHECK (rating BETWEEN 1 AND 5),
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, trail_id)
);
CREATE INDEX ON review (trail_id, created_at, id);

CREATE FUNCTION count_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT OLD.hidden THEN
    UPDATE trail SET rating_sum = rating_sum - OLD.rating, rating_count = rating_count - 1
    WHERE id = OLD.trail_id;
  END IF;
  IF NOT NEW.hidden THEN
    UPDATE trail SET rating_sum = rating_sum + NEW.rating, rating_count = rating_count + 1
    WHERE id = NEW.trail_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_ratings AFTER INSERT OR UPDATE OF rating, hidden OR DELETE ON review
FOR EACH ROW EXECUTE FUNCTION count_ratings();

CREATE TABLE post (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  trail_id uuid NOT NULL REFERENCES trail ON DELETE CASCADE,
  walk_id uuid REFERENCES walk ON DELETE SET NULL,
  caption text NOT NULL,
  rating int CHECK (rating BETWEEN 1 AND 5),
  audience text NOT NULL CHECK (audience IN ('friends', 'public')),
  like_count int NOT NULL DEFAULT 0,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON post (created_at, id);
CREATE INDEX ON post (created_at, id) WHERE audience = 'public';
CREATE INDEX ON post (user_id, audience, created_at, id);
CREATE INDEX ON post (trail_id);
CREATE INDEX ON post (walk_id) WHERE walk_id IS NOT NULL;

CREATE TRIGGER remember_deleted_id AFTER DELETE ON post
FOR EACH ROW EXECUTE FUNCTION remember_deleted_id();
CREATE TRIGGER refuse_deleted_id AFTER INSERT ON post
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_id();

CREATE TABLE post_like (
  post_id uuid REFERENCES post ON DELETE CASCADE,
  user_id uuid REFERENCES account ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_like (user_id);

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE post SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON post_like
FOR EACH ROW EXECUTE FUNCTION count_likes();

CREATE TABLE badge (
  code text PRIMARY KEY,
  title text NOT NULL,
  rule jsonb NOT NULL
);

INSERT INTO badge VALUES
  ('firstWalk', 'First walk', '{"metric": "walks", "threshold": 1}'),
  ('distance5km', '5 km walked', '{"metric": "distanceM", "threshold": 5000}'),
  ('distance20km', '20 km walked', '{"metric": "distanceM", "threshold": 20000}'),
  ('distance50km', '50 km walked', '{"metric": "distanceM", "threshold": 50000}'),
  ('streak7days', '7-day streak', '{"metric": "streakDays", "threshold": 7}'),
  ('firstTrail', 'First trail published', '{"metric": "publishedTrails", "threshold": 1}'),
  ('pins10', '10 pins', '{"metric": "pins", "threshold": 10}'),
  ('confirmations10', '10 pin confirmations', '{"metric": "confirmedPins", "threshold": 10}');

CREATE TABLE user_badge (
  user_id uuid REFERENCES account ON DELETE CASCADE,
  badge_code text REFERENCES badge,
  -- The walk, trail, pin or comment that earned it.
  cause_id uuid NOT NULL,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, badge_code)
);

-- Lets the statement that inserts a pin report whether a badge is due, which saves a round
-- trip on every other pin. The lock makes each of an author's concurrent pins count the earlier ones.
CREATE FUNCTION is_pin_badge_due(pin_author_id uuid) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  next_threshold int := (
    SELECT min((rule->'threshold')::int) FROM badge
    WHERE rule->>'metric' = 'pins'
      AND NOT EXISTS (SELECT FROM user_badge WHERE user_id = pin_author_id AND badge_code = code));
BEGIN
  IF next_threshold IS NULL THEN
    RETURN false;
  END IF;
  PERFORM pg_advisory_xact_lock(hashtext('pin_badge'), hashtext(pin_author_id::text));
  RETURN (SELECT count(*) FROM pin WHERE author_id = pin_author_id) >= next_threshold;
END $$;

CREATE TABLE push_token (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  -- Signing out takes the device's token with it.
  session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
  platform text NOT NULL
);
CREATE INDEX ON push_token (user_id);
CREATE INDEX ON push_token (session_id);

CREATE TABLE report (
  id uuid PRIMARY KEY,
  reporter_id uuid REFERENCES account ON DELETE SET NULL,
  target text NOT NULL CHECK (target IN ('trail', 'pin', 'comment', 'post', 'review', 'user')),
  target_id uuid NOT NULL,
  author_id uuid REFERENCES account ON DELETE CASCADE,
  -- A snapshot of the target's text, which its author can still edit.
  reported_text text NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON report (reporter_id);
CREATE INDEX ON report (author_id);
