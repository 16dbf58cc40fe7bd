-- A quiz or an explanation. It is running while it has neither a result nor a failure.
CREATE TABLE study_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('quiz', 'explanation')),
  role text NOT NULL,
  -- Already filtered for names and digits.
  topic text NOT NULL,
  result jsonb,
  failure text,
  created_at timestamptz NOT NULL,
  -- The copy of the server that runs the job keeps moving this on. Once it has passed, that copy has died.
  alive_until timestamptz NOT NULL
);
CREATE INDEX ON study_jobs (user_id, created_at);

-- A report has its own copy of the text, since jobs are swept away.
CREATE TABLE study_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  job_id uuid NOT NULL,
  -- Null for an explanation.
  question integer,
  role text NOT NULL,
  topic text NOT NULL,
  reason text NOT NULL,
  content text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON study_reports (job_id, coalesce(question, -1));
CREATE INDEX ON study_reports (user_id);
