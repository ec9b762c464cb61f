-- A database of release 1.0.0, with sample rows in every table. Later releases must migrate it.
-- Do not edit: add a file for each release instead.
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.apple_identities (
    user_id uuid NOT NULL,
    subject text NOT NULL,
    refresh_token text NOT NULL
);
CREATE TABLE public.commentaries (
    verse_key text NOT NULL,
    level text NOT NULL,
    language text NOT NULL,
    generator_version text NOT NULL,
    content jsonb,
    lease_expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.daily_generations (
    user_id uuid NOT NULL,
    date date NOT NULL,
    language text NOT NULL,
    status text NOT NULL,
    lease_expires_at timestamp with time zone NOT NULL,
    reflection text NOT NULL,
    journal_prompt text NOT NULL,
    practice text NOT NULL,
    dua text NOT NULL
);
CREATE TABLE public.daily_selections (
    user_id uuid NOT NULL,
    date date NOT NULL,
    verse_key text NOT NULL,
    reason jsonb NOT NULL,
    related_verse_key text NOT NULL,
    quranic_dua_id text NOT NULL,
    upcoming_verse_keys text[] NOT NULL
);
CREATE TABLE public.event_counts (
    date date NOT NULL,
    name text NOT NULL,
    country text NOT NULL,
    count bigint NOT NULL
);
CREATE TABLE public.pending_revocations (
    id uuid NOT NULL,
    refresh_token text NOT NULL
);
CREATE TABLE public.pregenerated_texts (
    user_id uuid NOT NULL,
    context_digest text NOT NULL,
    text jsonb NOT NULL
);
CREATE TABLE public.quota_reservations (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.quota_usages (
    user_id uuid NOT NULL,
    ai_calls integer NOT NULL,
    resets_at timestamp with time zone NOT NULL,
    timezone text NOT NULL
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    reason text NOT NULL,
    source text,
    text text NOT NULL,
    comment text NOT NULL,
    screenshot bytea,
    screenshot_format text,
    created_at timestamp with time zone NOT NULL,
    mailed_at timestamp with time zone
);
CREATE TABLE public.subscriptions (
    store text NOT NULL,
    environment text NOT NULL,
    store_id text NOT NULL,
    user_id uuid,
    product_id text NOT NULL,
    period_started_at timestamp with time zone NOT NULL,
    period_expires_at timestamp with time zone NOT NULL,
    period_observed_at timestamp with time zone NOT NULL,
    is_revoked boolean NOT NULL,
    renewal_state text,
    renewal_observed_at timestamp with time zone,
    will_renew boolean NOT NULL,
    grace_expires_at timestamp with time zone,
    needs_acknowledgement boolean NOT NULL,
    is_replaced boolean NOT NULL,
    state text NOT NULL,
    access_ends_at timestamp with time zone,
    carried_ai_calls integer,
    carried_resets_at timestamp with time zone,
    carried_timezone text
);
CREATE TABLE public.sync_records (
    user_id uuid NOT NULL,
    collection text NOT NULL,
    id text NOT NULL,
    revision bigint NOT NULL,
    schema_version integer NOT NULL,
    data text,
    applied_changes jsonb NOT NULL
);
CREATE TABLE public.tracked_events (
    date date NOT NULL,
    advertising_id uuid NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.used_nonces (
    digest text NOT NULL,
    used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    auth_provider text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    token_issued_at timestamp with time zone NOT NULL,
    merged_into_id uuid,
    synced_byte_count bigint DEFAULT '0'::bigint NOT NULL
);
INSERT INTO public.alembic_version (version_num) VALUES ('0006');
INSERT INTO public.apple_identities (user_id, subject, refresh_token) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', 'dev:amina', 'refresh-dev:amina');
INSERT INTO public.commentaries (verse_key, level, language, generator_version, content, lease_expires_at) VALUES ('112:1', 'beginner', 'en', 'extractive-1-e213cff3e72c', '{"scope": "verse", "context": "This verse belongs to the passage 112:1-4. Surah al-Ikhlas states the oneness of God (tawhid): Allah is One, the Eternal Refuge on whom all depend for their needs. He has no child and no parent, and nothing is equal or comparable to Him.", "meaning": "Who is Allah? The answer begins with something a child can learn and a scholar never finishes: He is One. When your attention is pulled ten ways and everyone wants something, it is restful to have only one Lord to live for.", "sources": [{"id": "ar/muyassar", "kind": "tafsir", "author": "مجمع الملك فهد لطباعة المصحف الشريف", "language": "ar"}, {"id": "en/sahih", "kind": "translation", "author": "Saheeh International", "language": "en"}], "quotations": [], "englishNote": null, "meaningSource": null, "practicalAdvice": "Read this verse three times slowly, resting on a different word each time.", "relatedVerseKeys": []}', '2027-01-10 12:01:11.256817+00');
INSERT INTO public.daily_generations (user_id, date, language, status, lease_expires_at, reflection, journal_prompt, practice, dua) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', '2027-01-10', 'en', 'ready', '2027-01-10 12:00:11.021789+00', 'The small word to hold on to is with. Ease is spoken of as hardship''s companion, close beside it. While you wait for a difficulty to lift, look around inside it for the relief that has already come: a friend, a good hour, strength you did not expect.', 'Think of something you once felt sure you could not bear. How did you get through it?', 'When something irritates you, take three slow breaths before you say anything.', 'O Allah, steady my heart while I wait, and keep me close to You until relief comes.');
INSERT INTO public.daily_selections (user_id, date, verse_key, reason, related_verse_key, quranic_dua_id, upcoming_verse_keys) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', '2027-01-10', '94:5', '{"kind": "topic", "topic": "patience"}', '2:153', 'bearableBurden', '{11:120,9:51,3:200,25:20,25:75,2:156,13:24}');
INSERT INTO public.event_counts (date, name, country, count) VALUES ('2027-01-10', 'appOpened', 'NG', 1);
INSERT INTO public.pending_revocations (id, refresh_token) VALUES ('49b75f28-5918-419a-9848-f45c4f6a0a0e', 'refresh-dev:deleted');
INSERT INTO public.pregenerated_texts (user_id, context_digest, text) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', '0000000000000000000000000000000000000000000000000000000000000000', '{"dua": "A dua.", "practice": "A practice.", "reflection": "A reflection.", "journal_prompt": "A prompt."}');
INSERT INTO public.quota_reservations (id, user_id, expires_at) VALUES ('ea816178-793f-411c-9fe3-bc82f198aa1c', '97548b97-4add-4c13-8e1b-81d0c65b8777', '2027-01-10 12:03:01.828141+00');
INSERT INTO public.quota_usages (user_id, ai_calls, resets_at, timezone) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', 2, '2027-01-11 00:00:00+00', 'UTC');
INSERT INTO public.reports (id, user_id, reason, source, text, comment, screenshot, screenshot_format, created_at, mailed_at) VALUES ('487de2dd-f07e-4306-b65c-005a73128a94', '97548b97-4add-4c13-8e1b-81d0c65b8777', 'other', NULL, 'An answer.', '', '\x89504e470d0a1a0a', 'png', '2027-01-10 12:00:01.730114+00', NULL);
INSERT INTO public.subscriptions (store, environment, store_id, user_id, product_id, period_started_at, period_expires_at, period_observed_at, is_revoked, renewal_state, renewal_observed_at, will_renew, grace_expires_at, needs_acknowledgement, is_replaced, state, access_ends_at, carried_ai_calls, carried_resets_at, carried_timezone) VALUES ('apple', 'sandbox', '1', '97548b97-4add-4c13-8e1b-81d0c65b8777', 'manhal.plus.yearly', '2027-01-10 12:00:01.47916+00', '2028-01-10 12:00:01.47916+00', '2027-01-10 12:00:01.47916+00', false, NULL, NULL, true, NULL, false, false, 'active', '2028-01-10 12:00:01.47916+00', NULL, NULL, NULL);
INSERT INTO public.sync_records (user_id, collection, id, revision, schema_version, data, applied_changes) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', 'journal', 'kept', 1, 1, '{"body":"الحمد لله for a quiet morning."}', '[["d1d7d307e7eb457ca82463c4478e529a", 1]]');
INSERT INTO public.sync_records (user_id, collection, id, revision, schema_version, data, applied_changes) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', 'journal', 'deleted', 2, 1, NULL, '[["f15ed4c5161546a18aa1cfe7ce963139", 1]]');
INSERT INTO public.tracked_events (date, advertising_id, name) VALUES ('2027-01-10', '00000000-0000-4000-8000-000000000001', 'appOpened');
INSERT INTO public.used_nonces (digest, used_at) VALUES ('eff64766da0a613a3763d59a406dd8f4f71df6845d2b0e1c565738155d0be7ec', '2027-01-10 12:00:00.000867+00');
INSERT INTO public.used_nonces (digest, used_at) VALUES ('aa4c5026774a81f6bd3409c202a4992ce48c8a31a0f283716be327f611195881', '2027-01-10 12:00:00.252141+00');
INSERT INTO public.users (id, auth_provider, created_at, token_issued_at, merged_into_id, synced_byte_count) VALUES ('4ea0693d-6224-44a8-8d6b-c48670979daf', 'guest', '2027-01-10 12:00:00.235219+00', '2027-01-10 12:00:00.237904+00', NULL, 0);
INSERT INTO public.users (id, auth_provider, created_at, token_issued_at, merged_into_id, synced_byte_count) VALUES ('97548b97-4add-4c13-8e1b-81d0c65b8777', 'apple', '2027-01-10 12:00:00.275545+00', '2027-01-10 12:00:00.277389+00', NULL, 561);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT pk_apple_identities PRIMARY KEY (user_id);
ALTER TABLE ONLY public.commentaries
    ADD CONSTRAINT pk_commentaries PRIMARY KEY (verse_key, level, language, generator_version);
ALTER TABLE ONLY public.daily_generations
    ADD CONSTRAINT pk_daily_generations PRIMARY KEY (user_id, date, language);
ALTER TABLE ONLY public.daily_selections
    ADD CONSTRAINT pk_daily_selections PRIMARY KEY (user_id, date);
ALTER TABLE ONLY public.event_counts
    ADD CONSTRAINT pk_event_counts PRIMARY KEY (date, name, country);
ALTER TABLE ONLY public.pending_revocations
    ADD CONSTRAINT pk_pending_revocations PRIMARY KEY (id);
ALTER TABLE ONLY public.pregenerated_texts
    ADD CONSTRAINT pk_pregenerated_texts PRIMARY KEY (user_id);
ALTER TABLE ONLY public.quota_reservations
    ADD CONSTRAINT pk_quota_reservations PRIMARY KEY (id);
ALTER TABLE ONLY public.quota_usages
    ADD CONSTRAINT pk_quota_usages PRIMARY KEY (user_id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT pk_reports PRIMARY KEY (id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT pk_subscriptions PRIMARY KEY (store, environment, store_id);
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT pk_sync_records PRIMARY KEY (user_id, collection, id);
ALTER TABLE ONLY public.tracked_events
    ADD CONSTRAINT pk_tracked_events PRIMARY KEY (date, advertising_id, name);
ALTER TABLE ONLY public.used_nonces
    ADD CONSTRAINT pk_used_nonces PRIMARY KEY (digest);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT uq_apple_identities_subject UNIQUE (subject);
CREATE INDEX ix_quota_reservations_user_id ON public.quota_reservations USING btree (user_id);
CREATE INDEX ix_reports_mailed_at ON public.reports USING btree (mailed_at);
CREATE INDEX ix_reports_user_id ON public.reports USING btree (user_id);
CREATE INDEX ix_subscriptions_access_ends_at ON public.subscriptions USING btree (access_ends_at);
CREATE INDEX ix_subscriptions_needs_acknowledgement ON public.subscriptions USING btree (needs_acknowledgement);
CREATE INDEX ix_subscriptions_period_expires_at ON public.subscriptions USING btree (period_expires_at);
CREATE INDEX ix_subscriptions_user_id ON public.subscriptions USING btree (user_id);
CREATE INDEX ix_sync_records_user_id_revision ON public.sync_records USING btree (user_id, revision);
CREATE INDEX ix_users_merged_into_id ON public.users USING btree (merged_into_id);
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT fk_apple_identities_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.daily_generations
    ADD CONSTRAINT fk_daily_generations_user_id_date FOREIGN KEY (user_id, date) REFERENCES public.daily_selections(user_id, date) ON DELETE CASCADE;
ALTER TABLE ONLY public.daily_selections
    ADD CONSTRAINT fk_daily_selections_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pregenerated_texts
    ADD CONSTRAINT fk_pregenerated_texts_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quota_reservations
    ADD CONSTRAINT fk_quota_reservations_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quota_usages
    ADD CONSTRAINT fk_quota_usages_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT fk_reports_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT fk_subscriptions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT fk_sync_records_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_merged_into_id FOREIGN KEY (merged_into_id) REFERENCES public.users(id) ON DELETE CASCADE;
