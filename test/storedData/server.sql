-- A database as release 1.0 wrote it, from pg_dump --inserts. server.json holds what her phone knew then.
-- Every later release must open both as they are, so never edit or remake them.
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE TABLE public.barred_handles (
    handle text NOT NULL
);
CREATE TABLE public.blocks (
    user_id uuid NOT NULL,
    blocked_id uuid NOT NULL
);
CREATE TABLE public.community_bans (
    user_id uuid NOT NULL
);
CREATE TABLE public.friend_links (
    from_id uuid NOT NULL,
    to_id uuid NOT NULL,
    state text NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    CONSTRAINT friend_links_check CHECK ((from_id <> to_id)),
    CONSTRAINT friend_links_state_check CHECK ((state = ANY (ARRAY['pending'::text, 'accepted'::text, 'declined'::text])))
);
CREATE TABLE public.given_revisions (
    user_id uuid NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.listings (
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    seller_id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    search_text text NOT NULL,
    price_cents integer NOT NULL,
    category text NOT NULL,
    contact text NOT NULL,
    status text DEFAULT 'active'::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT listings_price_cents_check CHECK ((price_cents >= 0)),
    CONSTRAINT listings_status_check CHECK ((status = ANY (ARRAY['active'::text, 'sold'::text, 'removed'::text])))
);
ALTER TABLE public.listings ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.listings_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.passkey_challenges (
    challenge text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.passkeys (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    credential_id text NOT NULL,
    public_key bytea NOT NULL,
    counter bigint NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone
);
CREATE TABLE public.purchases (
    store text NOT NULL,
    id text NOT NULL,
    user_id uuid,
    tier text NOT NULL,
    status text NOT NULL,
    period_end timestamp with time zone NOT NULL,
    access_until timestamp with time zone NOT NULL,
    trial_end timestamp with time zone,
    replaces text,
    checked_at timestamp with time zone NOT NULL,
    recheck_at timestamp with time zone,
    CONSTRAINT purchases_status_check CHECK ((status = ANY (ARRAY['trialing'::text, 'active'::text, 'past_due'::text, 'canceled'::text, 'expired'::text]))),
    CONSTRAINT purchases_tier_check CHECK ((tier = ANY (ARRAY['free'::text, 'trial'::text, 'pro'::text])))
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    author_id uuid NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    content text NOT NULL,
    reason text NOT NULL,
    note text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT reports_kind_check CHECK ((kind = ANY (ARRAY['listing'::text, 'handle'::text])))
);
CREATE UNLOGGED TABLE public.rhythm_jobs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    outcome json,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    token_hash bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    salt bytea NOT NULL,
    code_hash bytea NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.study_jobs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    role text NOT NULL,
    topic text NOT NULL,
    result jsonb,
    failure text,
    created_at timestamp with time zone NOT NULL,
    alive_until timestamp with time zone NOT NULL,
    CONSTRAINT study_jobs_kind_check CHECK ((kind = ANY (ARRAY['quiz'::text, 'explanation'::text])))
);
CREATE TABLE public.study_reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    job_id uuid NOT NULL,
    question integer,
    role text NOT NULL,
    topic text NOT NULL,
    reason text NOT NULL,
    content text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.synced_records (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    revision bigint NOT NULL,
    record jsonb,
    writers jsonb NOT NULL
);
CREATE TABLE public.telemetry_counts (
    day date NOT NULL,
    event text NOT NULL,
    screen text NOT NULL,
    tier text NOT NULL,
    error_code text NOT NULL,
    count bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    role text,
    handle text,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public.barred_handles VALUES ('test_banned');
INSERT INTO public.blocks VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', '161431a0-7c9c-41e6-94f1-42537ad9ab19');
INSERT INTO public.community_bans VALUES ('af2fe05a-f2a5-4a61-be18-fc12cd9ca23d');
INSERT INTO public.friend_links VALUES ('2150844c-5439-4c7c-8973-fef513fc71b9', '698a53a8-f99d-4751-809b-09d1ce057e99', 'accepted', '2027-01-08 00:01:25.642+00');
INSERT INTO public.friend_links VALUES ('4b7877e9-0b52-4ad6-8526-621a0f6a4ee9', '698a53a8-f99d-4751-809b-09d1ce057e99', 'pending', '2027-01-08 00:01:25.642+00');
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485642);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485643);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485644);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485645);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485646);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485647);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485648);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485649);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485650);
INSERT INTO public.given_revisions VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 1799366485651);
INSERT INTO public.listings OVERRIDING SYSTEM VALUE VALUES ('b844beb1-d766-4ae8-90b5-e92d9a73339d', 1, '698a53a8-f99d-4751-809b-09d1ce057e99', 'Navy scrubs', 'Worn twice.', 'navy scrubs worn twice. scrubs', 1500, 'scrubs', '555-0100', 'active', '2027-01-08 00:01:25.642+00');
INSERT INTO public.listings OVERRIDING SYSTEM VALUE VALUES ('30a5d933-7269-43fb-8e19-a8cd20d84cd0', 2, '698a53a8-f99d-4751-809b-09d1ce057e99', 'Clogs', '', 'clogs  shoes', 1500, 'shoes', '555-0100', 'sold', '2027-01-08 00:01:25.642+00');
INSERT INTO public.migrations VALUES (1, '001_accounts', '2027-01-08 00:01:25.546089');
INSERT INTO public.migrations VALUES (2, '002_purchases', '2027-01-08 00:01:25.546089');
INSERT INTO public.migrations VALUES (3, '003_sync', '2027-01-08 00:01:25.546089');
INSERT INTO public.migrations VALUES (4, '004_community', '2027-01-08 00:01:25.546089');
INSERT INTO public.migrations VALUES (5, '005_study', '2027-01-08 00:01:25.546089');
INSERT INTO public.migrations VALUES (6, '006_rhythm', '2027-01-08 00:01:25.546089');
INSERT INTO public.passkey_challenges VALUES ('ClH98bUJUdN2MT2UYkIZz9inp2lgkBI2w5aixX6yD6A', NULL, '2027-01-08 00:06:25.642+00');
INSERT INTO public.passkeys VALUES ('c2f27526-d84d-4ef9-9e40-1bcb20ccd370', '698a53a8-f99d-4751-809b-09d1ce057e99', 'StNJI4YGxe9bRJ14TBRZG6CEhKmExaI2ousb5uROqok', '\xa50102032620012158203ec5b98b1f31f30a79f7de3f7f106223e6766da8137171ee21e9a6b6cfcfebdc225820bee8192c959b09f9c2f479ebef460f56951c8b04744977ef80c819efcbe0f55e', 0, 'Test Phone', '2027-01-08 00:01:25.642+00', NULL);
INSERT INTO public.purchases VALUES ('apple', 'Production:1', '698a53a8-f99d-4751-809b-09d1ce057e99', 'pro', 'active', '2028-01-08 00:01:25.642+00', '2028-01-08 00:01:25.642+00', '2027-01-07 00:01:25.642+00', NULL, '2027-01-08 00:01:25.642+00', NULL);
INSERT INTO public.reports VALUES ('84e3352e-9022-46c6-a107-d91ffc49d595', '698a53a8-f99d-4751-809b-09d1ce057e99', '161431a0-7c9c-41e6-94f1-42537ad9ab19', 'handle', '161431a0-7c9c-41e6-94f1-42537ad9ab19', 'test_blocked', 'scam', '', '2027-01-08 00:01:25.642+00');
INSERT INTO public.sessions VALUES ('deb6d399-06d9-49d2-8025-3c02241523fb', '698a53a8-f99d-4751-809b-09d1ce057e99', '\x24ea4a9e553ca4d54b8c6e34362e1a9bdc73ec6a37c7c86006b7f6df54d0f68c', '2027-07-07 00:01:25.642+00');
INSERT INTO public.study_jobs VALUES ('4fda5750-9b0e-442c-b31d-21f22a1dc1ba', '698a53a8-f99d-4751-809b-09d1ce057e99', 'quiz', 'rn', 'heart failure', '{"questions": [{"choices": ["A heart rate of 72", "A gain of 2 kg in three days", "Pale yellow urine", "A dry mouth on waking"], "question": "Which finding **best** shows that a patient with heart failure is holding on to fluid?", "rationale": "A liter of fluid weighs about 1 kg, so **daily weight** shows retention before swelling does. The other findings don''t point to overload.", "correctIndex": 1}, {"choices": ["Raise the legs", "Sit the patient upright", "Offer water", "Weigh the patient"], "question": "A patient with heart failure is suddenly short of breath. What comes **first**?", "rationale": "Sitting up eases breathing at once. Raising the legs sends more blood to overloaded lungs.", "correctIndex": 1}, {"choices": ["Platelets", "Hemoglobin", "Lipase", "Potassium"], "question": "Which lab value matters most before giving furosemide?", "rationale": "Loop diuretics waste potassium, and a low level can set off arrhythmias.", "correctIndex": 3}, {"choices": ["Swollen ankles", "An enlarged liver", "Crackles in the lungs", "Distended neck veins"], "question": "Which sign points to left-sided heart failure?", "rationale": "The left side backs up into the lungs. The other signs come from the right side.", "correctIndex": 2}, {"choices": ["Grilled chicken with fresh vegetables", "Frozen pizza", "Canned soup", "A ham sandwich"], "question": "Which lunch suits a low-sodium diet?", "rationale": "Most sodium comes from canned, cured and ready-made food.", "correctIndex": 0}]}', NULL, '2027-01-08 00:01:25.642+00', '2027-01-08 00:01:45.642+00');
INSERT INTO public.study_reports VALUES ('63cb3509-7ffc-4160-971d-9551096f8226', '698a53a8-f99d-4751-809b-09d1ce057e99', '4fda5750-9b0e-442c-b31d-21f22a1dc1ba', 0, 'rn', 'heart failure', 'wrong', 'Which finding **best** shows that a patient with heart failure is holding on to fluid?
Wrong: A heart rate of 72
Right: A gain of 2 kg in three days
Wrong: Pale yellow urine
Wrong: A dry mouth on waking
A liter of fluid weighs about 1 kg, so **daily weight** shows retention before swelling does. The other findings don''t point to overload.', '2027-01-08 00:01:25.642+00');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'profile', 'profile', 1799366485643, '{"id": "profile", "role": "rn", "labUnits": "si", "weightUnit": "lb"}', '[{"writerId": "a264a2c9-5432-480f-a1f8-8dc1a3da2bc6", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'tiles', 'tiles', 1799366485644, '{"id": "tiles", "tiles": [{"order": 0, "tileId": "labs", "visible": true}]}', '[{"writerId": "240e1f1c-6565-44cf-8503-312de18b8809", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'templates', 'template', 1799366485645, '{"id": "template", "name": "Nights", "rows": [{"key": "diet", "kind": "pick", "label": "Diet", "options": ["NPO"], "section": "background", "multiple": false}], "builtIn": false, "shiftType": "icu"}', '[{"writerId": "375a37ba-beb8-4bd5-a745-d296af4b4de3", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'licenses', 'license', 1799366485646, '{"id": "license", "type": "RN", "state": "CA", "expiresOn": "2028-03-31", "cycleYears": 2, "pastCycles": [{"endsOn": "2026-03-31", "startsOn": "2024-04-01", "ceRequiredHours": null}], "numberSuffix": "1234", "cycleStartsOn": "2026-04-01", "ceRequiredHours": 30}', '[{"writerId": "3012750f-6590-4dde-be75-e35acdddc0af", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'certifications', 'certification', 1799366485647, '{"id": "certification", "kind": "BLS", "name": "", "expiresOn": "2027-09-30"}', '[{"writerId": "588b426f-9519-45f3-881b-ffdf222ecbf0", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'rhythmResults', 'reading', 1799366485648, '{"id": "reading", "prMs": null, "qtMs": 330, "label": "afib", "qrsMs": 88, "qtcMs": 451, "rateBpm": 112, "onDevice": true, "alternates": [{"label": "aflutter", "confidence": 0.1}], "capturedAt": 1799366400000, "confidence": 0.82, "rateEntered": false}', '[{"writerId": "01170bdd-39ff-4982-83af-9c7153501a64", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'unitNumbers', 'norepinephrine', 1799366485649, '{"id": "norepinephrine", "bags": [{"amount": 4, "volumeMl": 250, "amountUnit": "mg"}], "limit": {"dose": 0.5, "doseUnit": "mcg/kg/min"}}', '[{"writerId": "e7daaecc-fa76-4b47-921e-2bfcd35abbf4", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'ceEntries', 'course', 1799366485650, '{"id": "course", "date": "2027-01-05", "hours": 2, "title": "Sepsis update, año 2 💉", "provider": ""}', '[{"writerId": "194851c5-e1e6-4e08-a4b3-f57056efb1a2", "editCount": 1}]');
INSERT INTO public.synced_records VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'ceEntries', 'deleted', 1799366485651, NULL, '[{"writerId": "4d756914-b5e1-400c-ba30-20a32b2f5121", "editCount": 2}]');
INSERT INTO public.telemetry_counts VALUES ('2027-01-08', 'appOpened', '', 'pro', '', 1);
INSERT INTO public.users VALUES ('2150844c-5439-4c7c-8973-fef513fc71b9', 'friend@example.com', 'rn', 'test_friend', '2027-01-08 00:01:25.642+00');
INSERT INTO public.users VALUES ('4b7877e9-0b52-4ad6-8526-621a0f6a4ee9', 'asker@example.com', 'rn', 'test_asker', '2027-01-08 00:01:25.642+00');
INSERT INTO public.users VALUES ('161431a0-7c9c-41e6-94f1-42537ad9ab19', 'blocked@example.com', 'rn', 'test_blocked', '2027-01-08 00:01:25.642+00');
INSERT INTO public.users VALUES ('af2fe05a-f2a5-4a61-be18-fc12cd9ca23d', 'banned@example.com', 'rn', NULL, '2027-01-08 00:01:25.642+00');
INSERT INTO public.users VALUES ('698a53a8-f99d-4751-809b-09d1ce057e99', 'nurse@example.com', 'rn', 'test_nurse', '2027-01-08 00:01:25.642+00');
SELECT pg_catalog.setval('public.listings_position_seq', 2, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 6, true);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
ALTER TABLE ONLY public.barred_handles
    ADD CONSTRAINT barred_handles_pkey PRIMARY KEY (handle);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (user_id, blocked_id);
ALTER TABLE ONLY public.community_bans
    ADD CONSTRAINT community_bans_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.friend_links
    ADD CONSTRAINT friend_links_pkey PRIMARY KEY (from_id, to_id);
ALTER TABLE ONLY public.given_revisions
    ADD CONSTRAINT given_revisions_pkey PRIMARY KEY (user_id, revision);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_pkey PRIMARY KEY (challenge);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_credential_id_key UNIQUE (credential_id);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (store, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_kind_subject_id_key UNIQUE (reporter_id, kind, subject_id);
ALTER TABLE ONLY public.rhythm_jobs
    ADD CONSTRAINT rhythm_jobs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_id_key UNIQUE (id);
ALTER TABLE ONLY public.study_jobs
    ADD CONSTRAINT study_jobs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.study_reports
    ADD CONSTRAINT study_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.synced_records
    ADD CONSTRAINT synced_records_pkey PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.synced_records
    ADD CONSTRAINT synced_records_user_id_revision_key UNIQUE (user_id, revision);
ALTER TABLE ONLY public.telemetry_counts
    ADD CONSTRAINT telemetry_counts_pkey PRIMARY KEY (day, event, screen, tier, error_code);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);
CREATE UNIQUE INDEX friend_links_pair ON public.friend_links USING btree (LEAST(from_id, to_id), GREATEST(from_id, to_id));
CREATE INDEX friend_links_to_id_idx ON public.friend_links USING btree (to_id);
CREATE INDEX listings_category_position_idx ON public.listings USING btree (category, "position") WHERE (status = 'active'::text);
CREATE INDEX listings_position_idx ON public.listings USING btree ("position") WHERE (status = 'active'::text);
CREATE INDEX listings_search_text_idx ON public.listings USING gin (search_text public.gin_trgm_ops) WITH (fastupdate=off) WHERE (status = 'active'::text);
CREATE INDEX listings_seller_id_position_idx ON public.listings USING btree (seller_id, "position");
CREATE INDEX passkeys_user_id_idx ON public.passkeys USING btree (user_id);
CREATE INDEX purchases_recheck_at_idx ON public.purchases USING btree (recheck_at) WHERE (recheck_at IS NOT NULL);
CREATE INDEX purchases_replaces_idx ON public.purchases USING btree (replaces) WHERE (replaces IS NOT NULL);
CREATE INDEX purchases_user_id_idx ON public.purchases USING btree (user_id);
CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);
CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX study_jobs_user_id_created_at_idx ON public.study_jobs USING btree (user_id, created_at);
CREATE UNIQUE INDEX study_reports_job_id_coalesce_idx ON public.study_reports USING btree (job_id, COALESCE(question, '-1'::integer));
CREATE INDEX study_reports_user_id_idx ON public.study_reports USING btree (user_id);
CREATE UNIQUE INDEX users_handle_key ON public.users USING btree (lower(handle));
CREATE INDEX users_handle_start ON public.users USING btree (lower(handle) COLLATE "C");
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.community_bans
    ADD CONSTRAINT community_bans_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friend_links
    ADD CONSTRAINT friend_links_from_id_fkey FOREIGN KEY (from_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friend_links
    ADD CONSTRAINT friend_links_to_id_fkey FOREIGN KEY (to_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.given_revisions
    ADD CONSTRAINT given_revisions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_seller_id_fkey FOREIGN KEY (seller_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rhythm_jobs
    ADD CONSTRAINT rhythm_jobs_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.study_jobs
    ADD CONSTRAINT study_jobs_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.study_reports
    ADD CONSTRAINT study_reports_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.synced_records
    ADD CONSTRAINT synced_records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
