export default /* sql */ `
-- The revision at which each tick was stored, and what a discard or deletion had seen. A discarded
-- workout without the latter is final. Not indexed, since every tick changes it.
ALTER TABLE workouts ADD COLUMN tick_log jsonb NOT NULL DEFAULT '{}';

-- When each of the workout's own fields last changed. NULL means updated_at for all of them.
ALTER TABLE workouts ADD COLUMN field_times jsonb;

-- The recent edits of one split, card, custom exercise or exercise preference.
CREATE TABLE field_change_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_kind text NOT NULL,
  entity_id text NOT NULL,
  changes jsonb NOT NULL,
  PRIMARY KEY (user_id, entity_kind, entity_id)
);
`;
