const conversation = /* sql */ `
ALTER TABLE messages
  ADD reply_to_id uuid REFERENCES messages ON DELETE SET NULL,
  ADD media_ids uuid[],
  ADD edited_at timestamptz,
  ADD is_pinned boolean NOT NULL DEFAULT false;
CREATE INDEX ON messages (reply_to_id, sequence) WHERE reply_to_id IS NOT NULL;
CREATE UNIQUE INDEX ON messages (thread_id) WHERE is_pinned;

CREATE TABLE message_mentions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text_offset integer NOT NULL,
  text_length integer NOT NULL,
  PRIMARY KEY (message_id, text_offset)
);
CREATE INDEX ON message_mentions (user_id);

-- Set for the photo of a message, which only the thread's members may read.
ALTER TABLE media ADD thread_id uuid REFERENCES threads ON DELETE CASCADE;
CREATE INDEX ON media (thread_id) WHERE thread_id IS NOT NULL;
`;

const search = /* sql */ String.raw`
-- The words of content, without case or accents. Each emoji, and each character of a script that has
-- no spaces, is a word. The start of thread_id precedes each, so one GIN index separates the threads.
CREATE FUNCTION list_search_terms(thread_id uuid, content text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  -- normalize() raises an error in any other encoding.
  IF getdatabaseencoding() = 'UTF8' THEN content := normalize(content, NFKD); END IF;
  content := regexp_replace(lower(content), '[\u0300-\u036f\ufe0f]', '', 'g');
  content := regexp_replace(
    content, '[\u0e00-\u0eff\u2190-\u9fff\U0001f000-\U0003ffff]', ' \& ', 'g'
  );
  RETURN ARRAY(
    SELECT left(thread_id::text, 8) || left(word, 100)
    FROM regexp_split_to_table(content, '[\u0001-/:-@\u005b-\u0060{-\u007f\u2000-\u206f]|¡|¿|«|»') AS word
    WHERE word <> ''
  );
END $$;

ALTER TABLE messages ADD search_terms tsvector
  GENERATED ALWAYS AS (array_to_tsvector(list_search_terms(thread_id, body))) STORED;
-- Every search would scan the pending list of fastupdate whole.
CREATE INDEX ON messages USING gin (search_terms) WITH (fastupdate = off)
  WHERE search_terms IS NOT NULL;
`;

export default conversation + search;
