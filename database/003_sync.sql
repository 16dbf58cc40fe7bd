-- A row with no record is a tombstone. It stays, so that a phone that was away can't bring the record back.
CREATE TABLE synced_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id text NOT NULL,
  revision bigint NOT NULL,
  record jsonb,
  writers jsonb NOT NULL,
  PRIMARY KEY (user_id, kind, id),
  UNIQUE (user_id, revision)
);

-- Every revision that an account has given. A cursor that isn't here was given after the backup that was restored.
CREATE TABLE given_revisions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, revision)
);
