export default /* sql */ `
-- Small private entities, such as gyms. A row without content is the tombstone of a deleted one.
-- The revision rises per user and kind.
CREATE TABLE personal_entities (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id uuid NOT NULL,
  revision integer NOT NULL,
  content jsonb,
  PRIMARY KEY (user_id, kind, id),
  UNIQUE (user_id, kind, revision)
);

CREATE INDEX personal_entities_live ON personal_entities (user_id, kind) WHERE content IS NOT NULL;
`;
