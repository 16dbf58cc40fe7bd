-- A reading that waits for its phone's poll. It is running while `outcome` is null. No image is stored.
-- Unlogged, so that a trace never reaches the write-ahead log, its archive or a replica.
CREATE UNLOGGED TABLE rhythm_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  outcome json,
  expires_at timestamptz NOT NULL
);
