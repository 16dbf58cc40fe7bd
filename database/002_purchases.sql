-- What a store last said about each subscription. An account's entitlement is worked out from its rows.
CREATE TABLE purchases (
  store text NOT NULL,
  id text NOT NULL,
  -- Null until someone who bought without an account signs in.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'trial', 'pro')),
  status text NOT NULL CHECK (status IN ('trialing', 'active', 'past_due', 'canceled', 'expired')),
  period_end timestamptz NOT NULL,
  access_until timestamptz NOT NULL,
  trial_end timestamptz,
  -- Google Play issues a new token for a change of plan, and names the old one.
  replaces text,
  checked_at timestamptz NOT NULL,
  recheck_at timestamptz,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (replaces) WHERE replaces IS NOT NULL;
CREATE INDEX ON purchases (recheck_at) WHERE recheck_at IS NOT NULL;
