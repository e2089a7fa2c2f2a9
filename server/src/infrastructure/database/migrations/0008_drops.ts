export default /* sql */ `
-- Written only while the user is locked.
CREATE TABLE drops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A drop outlives its crew, and still counts toward the weekly limit.
  crew_id uuid REFERENCES crews ON DELETE SET NULL,
  week_start date NOT NULL,
  opened_at timestamptz,
  item_id text,
  badge_tier integer,
  -- The highest revision among a user's drops is the revision of their inventory.
  revision integer NOT NULL,
  UNIQUE (user_id, week_start, crew_id),
  CHECK (num_nonnulls(item_id, badge_tier) = num_nonnulls(opened_at))
);
CREATE INDEX ON drops (user_id, week_start) WHERE opened_at IS NULL;
CREATE INDEX ON drops (user_id, revision);
CREATE INDEX ON drops (crew_id);

-- The starter items have no rows.
CREATE TABLE owned_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id text NOT NULL,
  PRIMARY KEY (user_id, item_id)
);
`;
