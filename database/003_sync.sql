-- A row with no record is a tombstone. It stays, so that a phone that was away can't bring the record back.
CREATE TABLE synced_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id text NOT NULL,
  revision integer NOT NULL,
  record jsonb,
  writers jsonb NOT NULL,
  PRIMARY KEY (user_id, kind, id),
  UNIQUE (user_id, revision)
);
