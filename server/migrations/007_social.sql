-- Up Migration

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
CREATE INDEX ON friendship (requester_id);
CREATE INDEX ON friendship (addressee_id);

-- Each accepted friendship from both sides, so that one index scan lists a person's friends.
CREATE TABLE friend (
  user_id uuid,
  friend_id uuid,
  PRIMARY KEY (user_id, friend_id)
);

CREATE FUNCTION mirror_friendship() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'accepted' THEN
    DELETE FROM friend WHERE (user_id, friend_id) IN
      ((OLD.requester_id, OLD.addressee_id), (OLD.addressee_id, OLD.requester_id));
  END IF;
  IF NEW.status = 'accepted' THEN
    INSERT INTO friend VALUES (NEW.requester_id, NEW.addressee_id), (NEW.addressee_id, NEW.requester_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mirror_friendship AFTER INSERT OR UPDATE OR DELETE ON friendship
FOR EACH ROW EXECUTE FUNCTION mirror_friendship();

CREATE TABLE block (
  blocker_id uuid REFERENCES account ON DELETE CASCADE,
  blocked_id uuid REFERENCES account ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON block (blocked_id, blocker_id);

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
CREATE INDEX ON post (user_id);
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

CREATE TABLE user_badge (
  user_id uuid REFERENCES account ON DELETE CASCADE,
  badge_code text,
  -- The walk, trail, pin or comment that earned it.
  cause_id uuid NOT NULL,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, badge_code)
);

CREATE TABLE push_token (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  -- Signing out takes the device's token with it.
  session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
  platform text NOT NULL
);
CREATE INDEX ON push_token (user_id);
CREATE INDEX ON push_token (session_id);
