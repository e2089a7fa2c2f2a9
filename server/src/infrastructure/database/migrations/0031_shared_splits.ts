export default /* sql */ `
-- A row exists only while its message is visible, so a table that references it is emptied with the message.
CREATE TABLE message_attachments (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  content jsonb NOT NULL
);

CREATE TABLE split_shares (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key, since a split can be sent before it has synced.
  split_id uuid NOT NULL,
  -- NULL for a split on its author's profile.
  message_id uuid UNIQUE REFERENCES message_attachments ON DELETE CASCADE CHECK (message_id = id),
  name text NOT NULL,
  day_count integer NOT NULL,
  week_count integer NOT NULL,
  -- NULL once it has been dropped to free its author's quota.
  snapshot jsonb,
  byte_count integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON split_shares (user_id);
CREATE UNIQUE INDEX ON split_shares (split_id) WHERE message_id IS NULL;

ALTER TABLE splits
  ADD source_id uuid,
  ADD profile_sharing text CHECK (profile_sharing IN ('withoutNotes', 'withNotes'));
CREATE INDEX ON splits (source_id) WHERE source_id IS NOT NULL;
`;
