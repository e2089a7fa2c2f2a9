export default /* sql */ `
-- A deleted account keeps its row, emptied, until its data has been erased in batches.
ALTER TABLE users ADD COLUMN is_deleted boolean NOT NULL DEFAULT false;
CREATE INDEX ON users (id) WHERE is_deleted;

-- The thread of a deleted crew remains, without a crew or members, until its messages are erased.
ALTER TABLE threads ADD COLUMN is_deleted boolean NOT NULL DEFAULT false;
CREATE INDEX ON threads (id) WHERE is_deleted;

-- An undo resets workout_count after its last batch.
CREATE INDEX ON imports (id) WHERE is_undone AND workout_count > 0;

-- An upper bound on the size of the user's workouts, ticks excepted. NULL until it is first measured.
ALTER TABLE history_revisions ADD COLUMN charged_byte_count bigint;

-- Both files together. Earlier uploads count as 0.
ALTER TABLE media ADD COLUMN byte_count integer NOT NULL DEFAULT 0;

-- Approximate sizes as JSON, which bound pages and quotas without reading the documents.
ALTER TABLE workouts ADD COLUMN byte_count integer NOT NULL GENERATED ALWAYS AS (
  500 + octet_length(blocks::text) + octet_length(note) + 39 * cardinality(deleted_ids)
    + octet_length(tick_log::text)
) STORED;
ALTER TABLE exercise_performances ADD COLUMN byte_count integer NOT NULL
  GENERATED ALWAYS AS (octet_length(performed_blocks::text)) STORED;
`;
