SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE FUNCTION public.search_pieces(folded text) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE STRICT COST 1000 PARALLEL SAFE
    AS $$
DECLARE
	letters text[] := string_to_array(folded, NULL);
BEGIN
	RETURN array_to_tsvector(ARRAY(
		SELECT split_part(one || coalesce(two, '') || coalesce(three, ''), ' ', 1)
		FROM (SELECT unnest(letters), unnest(letters[2:]), unnest(letters[3:])) AS piece (one, two, three)
		WHERE one <> ' '
	));
END
$$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.attachments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    uploader_id uuid NOT NULL,
    uploaded_at timestamp(3) with time zone NOT NULL,
    message_id uuid,
    place smallint DEFAULT 0 NOT NULL,
    conversation_id uuid,
    media_order bigint,
    type text NOT NULL,
    storage_key text NOT NULL,
    thumbnail_key text,
    file_name text NOT NULL,
    mime text NOT NULL,
    bytes integer NOT NULL,
    duration_sec integer,
    width integer,
    height integer,
    waveform smallint[]
);
CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    name text,
    founders_key text,
    archived boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.dm_members (
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    hidden boolean NOT NULL
);
CREATE TABLE public.invites (
    code text NOT NULL,
    created_by uuid,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    max_uses integer NOT NULL,
    uses integer DEFAULT 0 NOT NULL,
    revoked boolean DEFAULT false NOT NULL
);
CREATE TABLE public.knocks (
    id uuid NOT NULL,
    from_id uuid NOT NULL,
    to_id uuid NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL,
    reply text NOT NULL,
    had_to_wait boolean NOT NULL
);
CREATE TABLE public.loose_files (
    storage_key text NOT NULL
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sender_id uuid,
    kind text NOT NULL,
    body text NOT NULL,
    search_text text NOT NULL,
    reply_to_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    edited_at timestamp(3) with time zone,
    deleted boolean DEFAULT false NOT NULL,
    seq bigint NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.notification_choices (
    user_id uuid NOT NULL,
    all_off boolean NOT NULL,
    dm boolean NOT NULL,
    mention boolean NOT NULL,
    room boolean NOT NULL,
    knock boolean NOT NULL,
    voice_started boolean NOT NULL,
    poll_closed boolean NOT NULL
);
CREATE TABLE public.polls (
    message_id uuid NOT NULL,
    question text NOT NULL,
    options text[] NOT NULL,
    multi boolean NOT NULL,
    closes_at timestamp(3) with time zone,
    closed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.push_tokens (
    session_id uuid NOT NULL,
    token text NOT NULL
);
CREATE TABLE public.reactions (
    message_id uuid NOT NULL,
    user_id uuid NOT NULL,
    emoji text NOT NULL,
    place bigint NOT NULL
);
ALTER TABLE public.reactions ALTER COLUMN place ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reactions_place_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.read_markers (
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_read_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.reset_links (
    user_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.server_state (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    last_number bigint DEFAULT 0 NOT NULL,
    welcome_room_id uuid NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sightings (
    user_id uuid NOT NULL,
    last_seen_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.statuses (
    user_id uuid NOT NULL,
    mode text NOT NULL,
    text text NOT NULL,
    emoji text,
    updated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.token_pairs (
    access_hash text NOT NULL,
    refresh_hash text,
    session_id uuid NOT NULL,
    generation integer NOT NULL,
    access_expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    username text NOT NULL,
    display_name text NOT NULL,
    password_hash text NOT NULL,
    avatar_key text,
    role text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    removed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.votes (
    message_id uuid NOT NULL,
    user_id uuid NOT NULL,
    option_indexes smallint[] NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '27d6ece43aa1f6c47f874fd600a5c27d3df786f583a75c6459845d69ae327bd2', 1799363547838);
INSERT INTO public.attachments VALUES ('bf9e8a96-1117-4add-be44-7ac5681330fe', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '2027-01-07 23:17:03.103+00', '95f28cda-a329-4d1a-a926-191f6524d675', 0, 'd48d3b8b-319a-453c-90ed-c7c5cc1f1994', 140, 'photo', 'b0159de8-eb9f-4952-b8bb-7722ecb39e25', 'becfae0c-7e70-483c-965f-144e4de9ea80', 'lake.jpg', 'image/jpeg', 315, NULL, 80, 60, NULL);
INSERT INTO public.attachments VALUES ('4a44c3a9-f646-4c1c-bf26-6102aaedb21e', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '2027-01-07 23:17:03.388+00', '4412de64-010c-4000-8179-507c82328c74', 0, 'd48d3b8b-319a-453c-90ed-c7c5cc1f1994', 150, 'file', '36d21b8d-a623-43ce-82a8-9453265ca09c', NULL, 'list.txt', 'application/octet-stream', 11, NULL, NULL, NULL, NULL);
INSERT INTO public.conversations VALUES ('758e6085-5d5b-4377-a31e-db00bd331d6d', 'room', 'General', NULL, false, '2027-01-07 23:16:57.061+00');
INSERT INTO public.conversations VALUES ('d48d3b8b-319a-453c-90ed-c7c5cc1f1994', 'dm', NULL, '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148,f4377eeb-eb67-4032-a911-11b99f004bc3', false, '2027-01-07 23:17:01.553+00');
INSERT INTO public.conversations VALUES ('aaa9bbb9-3f1b-453a-9ed5-34c0409c1087', 'room', 'Trips', NULL, true, '2027-01-07 23:17:00.962+00');
INSERT INTO public.dm_members VALUES ('d48d3b8b-319a-453c-90ed-c7c5cc1f1994', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', false);
INSERT INTO public.dm_members VALUES ('d48d3b8b-319a-453c-90ed-c7c5cc1f1994', 'f4377eeb-eb67-4032-a911-11b99f004bc3', false);
INSERT INTO public.invites VALUES ('JFBH4BRVEFV3', NULL, '2027-01-07 23:16:57.265+00', '2027-02-06 23:16:57.265+00', 1, 1, false);
INSERT INTO public.invites VALUES ('VS2E34GJKHFR', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:16:59.179+00', '2027-01-14 23:16:59.179+00', 1, 1, false);
INSERT INTO public.invites VALUES ('ZAZP2SWKGGBY', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:16:59.759+00', '2027-01-14 23:16:59.759+00', 1, 1, false);
INSERT INTO public.invites VALUES ('9DRHYFBY9JRY', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:03.905+00', '2027-01-14 23:17:03.905+00', 5, 0, false);
INSERT INTO public.knocks VALUES ('96e99db7-4138-423c-b364-b14234ac11ce', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:33.525+00', 'none', false);
INSERT INTO public.messages VALUES ('5343064c-66b8-4813-bd58-de70340dafbc', '758e6085-5d5b-4377-a31e-db00bd331d6d', 'f4377eeb-eb67-4032-a911-11b99f004bc3', 'system', 'Sam joined', '', NULL, '2027-01-07 23:16:57.721+00', NULL, false, 1, 1);
INSERT INTO public.messages VALUES ('18863185-f062-4df8-adcc-c966a279aa10', '758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'system', 'Maya joined', '', NULL, '2027-01-07 23:16:59.657+00', NULL, false, 2, 2);
INSERT INTO public.messages VALUES ('05679bed-b871-49e5-b679-b7202d904276', '758e6085-5d5b-4377-a31e-db00bd331d6d', 'ca05d20a-aac3-402a-a8f6-5b7aaca25013', 'system', 'Theo joined', '', NULL, '2027-01-07 23:16:59.946+00', NULL, false, 3, 3);
INSERT INTO public.messages VALUES ('1f1ce1a4-36cb-4df3-92f6-d95e0ce62513', '758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'text', 'Café by the 湖?', 'cafe by the 湖?', NULL, '2027-01-07 23:17:00.042+00', NULL, false, 4, 5);
INSERT INTO public.messages VALUES ('2856617f-5b82-4a5c-bd3a-cc0cd9c8ef9d', '758e6085-5d5b-4377-a31e-db00bd331d6d', 'f4377eeb-eb67-4032-a911-11b99f004bc3', 'text', 'At six', 'at six', '1f1ce1a4-36cb-4df3-92f6-d95e0ce62513', '2027-01-07 23:17:00.223+00', '2027-01-07 23:17:00.303+00', false, 6, 7);
INSERT INTO public.messages VALUES ('40a52f1d-8119-4546-9dd7-128b0952dd0f', '758e6085-5d5b-4377-a31e-db00bd331d6d', 'f4377eeb-eb67-4032-a911-11b99f004bc3', 'text', 'Wrong room', 'wrong room', NULL, '2027-01-07 23:17:00.472+00', NULL, false, 8, 8);
INSERT INTO public.messages VALUES ('df8c64b1-0c79-4c28-8f55-269c616c61bf', '758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'poll', '', ' pizza or tacos? pizza tacos salad', NULL, '2027-01-07 23:17:00.612+00', NULL, false, 9, 10);
INSERT INTO public.messages VALUES ('a31da826-e948-496a-a83f-0026d9e74f99', 'aaa9bbb9-3f1b-453a-9ed5-34c0409c1087', 'ca05d20a-aac3-402a-a8f6-5b7aaca25013', 'text', 'I have the tent', 'i have the tent', NULL, '2027-01-07 23:17:01.209+00', NULL, false, 11, 11);
INSERT INTO public.messages VALUES ('435bbe3d-7c90-4000-9f3b-76920db8a50d', 'aaa9bbb9-3f1b-453a-9ed5-34c0409c1087', 'f4377eeb-eb67-4032-a911-11b99f004bc3', 'text', '', '', NULL, '2027-01-07 23:17:01.238+00', NULL, true, 12, 13);
INSERT INTO public.messages VALUES ('95f28cda-a329-4d1a-a926-191f6524d675', 'd48d3b8b-319a-453c-90ed-c7c5cc1f1994', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'attachment', '', ' lake.jpg', NULL, '2027-01-07 23:17:03.276+00', NULL, false, 14, 14);
INSERT INTO public.messages VALUES ('4412de64-010c-4000-8179-507c82328c74', 'd48d3b8b-319a-453c-90ed-c7c5cc1f1994', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'attachment', '', ' list.txt', NULL, '2027-01-07 23:17:03.481+00', NULL, false, 15, 15);
INSERT INTO public.messages VALUES ('acc4dc5e-9b31-44d1-af7b-a835a971f5d4', '758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'text', 'Who drives?', 'who drives?', NULL, '2027-01-07 23:17:32.563+00', NULL, false, 16, 16);
INSERT INTO public.messages VALUES ('6c31c40a-9503-4ad0-a58f-866c839176f7', '758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'text', 'Bring snacks', 'bring snacks', NULL, '2027-01-07 23:17:32.604+00', NULL, false, 17, 17);
INSERT INTO public.notification_choices VALUES ('f4377eeb-eb67-4032-a911-11b99f004bc3', false, true, true, false, true, true, false);
INSERT INTO public.polls VALUES ('df8c64b1-0c79-4c28-8f55-269c616c61bf', 'Pizza or tacos?', '{Pizza,Tacos,Salad}', false, NULL, false);
INSERT INTO public.push_tokens VALUES ('d4007b52-07b4-4bb3-9653-00ec17457e82', 'ad66c216-a75c-4e7d-85e9-5dc0c9bee31e');
INSERT INTO public.reactions OVERRIDING SYSTEM VALUE VALUES ('1f1ce1a4-36cb-4df3-92f6-d95e0ce62513', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '🍕', 1);
INSERT INTO public.read_markers VALUES ('758e6085-5d5b-4377-a31e-db00bd331d6d', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:00.472+00');
INSERT INTO public.read_markers VALUES ('aaa9bbb9-3f1b-453a-9ed5-34c0409c1087', 'ca05d20a-aac3-402a-a8f6-5b7aaca25013', '2027-01-07 23:17:01.209+00');
INSERT INTO public.read_markers VALUES ('aaa9bbb9-3f1b-453a-9ed5-34c0409c1087', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:01.238+00');
INSERT INTO public.read_markers VALUES ('d48d3b8b-319a-453c-90ed-c7c5cc1f1994', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '2027-01-07 23:17:03.481+00');
INSERT INTO public.read_markers VALUES ('d48d3b8b-319a-453c-90ed-c7c5cc1f1994', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:03.481+00');
INSERT INTO public.read_markers VALUES ('758e6085-5d5b-4377-a31e-db00bd331d6d', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '2027-01-07 23:17:32.604+00');
INSERT INTO public.reset_links VALUES ('47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'igVL2RswsTbTDh7Pz1JBqyVbZXbIHy-D46tVmgg0GPw', '2027-01-08 23:17:03.953+00');
INSERT INTO public.server_state VALUES ('c85a378b-2788-4a95-94dc-e3333584deb1', '393fed19-02f1-45c0-83dc-6b0a26a87b23', 17, '758e6085-5d5b-4377-a31e-db00bd331d6d');
INSERT INTO public.sessions VALUES ('655a89ed-cca2-4366-bcce-cef32caea5a6', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:16:57.761+00');
INSERT INTO public.sessions VALUES ('f370b9e2-939b-4604-87d9-1513bac1c0ad', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '2027-01-07 23:16:59.694+00');
INSERT INTO public.sessions VALUES ('24d6ff06-7728-49ba-8a8c-524a47f9b491', 'ca05d20a-aac3-402a-a8f6-5b7aaca25013', '2027-01-07 23:16:59.965+00');
INSERT INTO public.sessions VALUES ('d4007b52-07b4-4bb3-9653-00ec17457e82', 'f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:16.025+00');
INSERT INTO public.sightings VALUES ('f4377eeb-eb67-4032-a911-11b99f004bc3', '2027-01-07 23:17:31.479+00');
INSERT INTO public.statuses VALUES ('47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'away', 'Baking', '🥐', '2027-01-07 23:17:03.839+00');
INSERT INTO public.statuses VALUES ('f4377eeb-eb67-4032-a911-11b99f004bc3', 'auto', '', '🛶', '2027-01-07 23:17:28.228+00');
INSERT INTO public.token_pairs VALUES ('WlELZ8Itr8Ouq_Qd9_jCFqx3CmZNL5V2bf9eWXIScy0', 'UjJtkI5CN5LEp53zjUtEYN7NCGUMa834GKXwH5JzQzI', '655a89ed-cca2-4366-bcce-cef32caea5a6', 0, '2027-01-08 00:16:57.761+00');
INSERT INTO public.token_pairs VALUES ('m2Id8DTrqvL3fxzVPAnYuleJbxstR4qOlYxwa6DorFo', 'w69ZO9_2EPmXBI8FCBwpUWr4_nNvzdSl406KuGWwm40', 'f370b9e2-939b-4604-87d9-1513bac1c0ad', 0, '2027-01-08 00:16:59.694+00');
INSERT INTO public.token_pairs VALUES ('wPtK_vtSJTi72aKK6ztd5NmbS2XEnwPd_agJmT36s7Y', 'tBKiUrz4EHJx6-vAG_ae53kbO7h3BOIJM0GxA6LKYAw', '24d6ff06-7728-49ba-8a8c-524a47f9b491', 0, '2027-01-08 00:16:59.965+00');
INSERT INTO public.token_pairs VALUES ('BHorefDtlVBHv25i8SzWoSu2MooaM_HHUHZ3v59nDms', 'gXTBZDzq9Jw_PJGgZotLRWVtqoQe_3HH9aHXcSUhro4', 'd4007b52-07b4-4bb3-9653-00ec17457e82', 0, '2027-01-08 00:17:16.025+00');
INSERT INTO public.users VALUES ('f4377eeb-eb67-4032-a911-11b99f004bc3', 'sam_k', 'Sam', '$argon2id$v=19$m=19456,t=2,p=1$HHFQnJlawpc9dNavYTRl1Q$zgFEa6rSAPjIAdsvfZQNzxDJq5Ka2lhSl75bSvBuEyw', NULL, 'host', '2027-01-07 23:16:57.649+00', false);
INSERT INTO public.users VALUES ('ca05d20a-aac3-402a-a8f6-5b7aaca25013', 'theo', 'Theo', '$argon2id$v=19$m=19456,t=2,p=1$6TcZL6AwKvKAocMf4eE7GQ$Q9CU/6rYt9kbNTJlademEKAk7mtl6viD+dX3lZAI2lY', NULL, 'member', '2027-01-07 23:16:59.915+00', true);
INSERT INTO public.users VALUES ('47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', 'maya', 'Maya', '$argon2id$v=19$m=19456,t=2,p=1$b9ATt1/QdwpxnFCcAP5xhA$d0MAUkH7LCh/7DaNI+ZoGDQDEn3QDHH0mWI9I/V7xEk', 'fa3eb87a-0ead-48b9-bba6-b965c1093369', 'member', '2027-01-07 23:16:59.6+00', false);
INSERT INTO public.votes VALUES ('df8c64b1-0c79-4c28-8f55-269c616c61bf', '47c84ef2-10ad-43fc-9ab2-10f1e0b1b148', '{1}');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.reactions_place_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_storage_key UNIQUE (storage_key);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_thumbnail_key UNIQUE (thumbnail_key);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_founders_key UNIQUE (founders_key);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.dm_members
    ADD CONSTRAINT dm_members_conversation_id_user_id_pk PRIMARY KEY (conversation_id, user_id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.knocks
    ADD CONSTRAINT knocks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.loose_files
    ADD CONSTRAINT loose_files_pkey PRIMARY KEY (storage_key);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notification_choices
    ADD CONSTRAINT notification_choices_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.polls
    ADD CONSTRAINT polls_pkey PRIMARY KEY (message_id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_message_id_user_id_emoji_pk PRIMARY KEY (message_id, user_id, emoji);
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_conversation_id_user_id_pk PRIMARY KEY (conversation_id, user_id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_code_hash UNIQUE (code_hash);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.server_state
    ADD CONSTRAINT server_state_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sightings
    ADD CONSTRAINT sightings_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.statuses
    ADD CONSTRAINT statuses_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_pkey PRIMARY KEY (access_hash);
ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_refresh_hash UNIQUE (refresh_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_username_unique UNIQUE (username);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_message_id_user_id_pk PRIMARY KEY (message_id, user_id);
CREATE INDEX attachments_by_message ON public.attachments USING btree (message_id);
CREATE INDEX attachments_in_media ON public.attachments USING btree (conversation_id, media_order, id);
CREATE INDEX attachments_in_media_by_type ON public.attachments USING btree (conversation_id, type, media_order, id);
CREATE INDEX attachments_unclaimed ON public.attachments USING btree (uploaded_at) WHERE (message_id IS NULL);
CREATE INDEX messages_by_pieces ON public.messages USING gin (public.search_pieces(search_text)) WHERE (search_text <> ''::text);
CREATE INDEX messages_by_sender ON public.messages USING btree (sender_id, seq, conversation_id) WHERE (sender_id IS NOT NULL);
CREATE INDEX messages_by_version ON public.messages USING btree (version);
CREATE INDEX messages_in_order ON public.messages USING btree (conversation_id, seq) WHERE (sender_id IS NOT NULL);
CREATE INDEX messages_with_files ON public.messages USING btree (seq, conversation_id, sender_id) WHERE (kind = ANY (ARRAY['attachment'::text, 'voice'::text]));
CREATE INDEX messages_with_text ON public.messages USING btree (seq) WHERE (search_text <> ''::text);
CREATE INDEX token_pairs_by_session ON public.token_pairs USING btree (session_id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_message_id_messages_id_fk FOREIGN KEY (message_id) REFERENCES public.messages(id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_uploader_id_users_id_fk FOREIGN KEY (uploader_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.dm_members
    ADD CONSTRAINT dm_members_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dm_members
    ADD CONSTRAINT dm_members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_created_by_users_id_fk FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.knocks
    ADD CONSTRAINT knocks_from_id_users_id_fk FOREIGN KEY (from_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.knocks
    ADD CONSTRAINT knocks_to_id_users_id_fk FOREIGN KEY (to_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_users_id_fk FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notification_choices
    ADD CONSTRAINT notification_choices_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.polls
    ADD CONSTRAINT polls_message_id_messages_id_fk FOREIGN KEY (message_id) REFERENCES public.messages(id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_message_id_messages_id_fk FOREIGN KEY (message_id) REFERENCES public.messages(id);
ALTER TABLE ONLY public.reactions
    ADD CONSTRAINT reactions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_conversation_id_conversations_id_fk FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.server_state
    ADD CONSTRAINT server_state_welcome_room_id_conversations_id_fk FOREIGN KEY (welcome_room_id) REFERENCES public.conversations(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sightings
    ADD CONSTRAINT sightings_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.statuses
    ADD CONSTRAINT statuses_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.token_pairs
    ADD CONSTRAINT token_pairs_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_message_id_polls_message_id_fk FOREIGN KEY (message_id) REFERENCES public.polls(message_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
