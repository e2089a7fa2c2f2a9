export default /* sql */ `
-- The row is committed before its files are written, so a file without a row is always garbage.
CREATE TABLE media (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_stored boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL,
  -- False until a card refers to the image.
  is_attached boolean NOT NULL DEFAULT false
);
CREATE INDEX ON media (user_id);
CREATE INDEX ON media (uploaded_at) WHERE NOT is_attached;

CREATE TYPE card_status AS ENUM ('draft', 'posted', 'deleted');

-- Stats are derived from the workout. A deleted card keeps its row, emptied, as a tombstone.
CREATE TABLE cards (
  id uuid PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status card_status NOT NULL DEFAULT 'draft',
  selfie_media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  story_media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  stickers jsonb NOT NULL DEFAULT '[]',
  caption text NOT NULL DEFAULT '',
  song_title text NOT NULL DEFAULT '',
  song_artist text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT 'epoch',
  revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON cards (user_id);
CREATE INDEX ON cards (created_at) WHERE status = 'draft';
`;
