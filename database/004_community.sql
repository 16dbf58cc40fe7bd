CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- In byte order, the handles that start alike are one run of the index, whatever the database's locale.
CREATE INDEX users_handle_start ON users ((lower(handle) COLLATE "C"));

CREATE TABLE friend_links (
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (from_id, to_id),
  CHECK (from_id <> to_id)
);
CREATE INDEX ON friend_links (to_id);
CREATE UNIQUE INDEX friend_links_pair ON friend_links (least(from_id, to_id), greatest(from_id, to_id));

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  -- The order of posting. Unlike a time it has no ties, so a page can start after it.
  position bigint GENERATED ALWAYS AS IDENTITY,
  seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL,
  search_text text NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  category text NOT NULL,
  contact text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold', 'removed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON listings (seller_id, position);
CREATE INDEX ON listings (position) WHERE status = 'active';
CREATE INDEX ON listings (category, position) WHERE status = 'active';
CREATE INDEX ON listings USING gin (search_text gin_trgm_ops) WITH (fastupdate = off) WHERE status = 'active';

-- Only open reports are kept. `content` is what the reporter saw, so a later edit hides nothing.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('listing', 'handle')),
  subject_id uuid NOT NULL,
  content text NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, kind, subject_id)
);
CREATE INDEX ON reports (author_id);

CREATE TABLE barred_handles (handle text PRIMARY KEY);

CREATE TABLE community_bans (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE);

-- The name and columns are @socket.io/postgres-adapter's.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
