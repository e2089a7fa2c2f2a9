export default /* sql */ `
-- For the job that erases the content of discarded workouts.
CREATE INDEX workouts_removed ON workouts (user_id) WHERE status = 'discarded' AND import_id IS NULL;

-- What a restored JSON export added besides workouts. An undo resets the count and keeps the ids.
ALTER TABLE imports ADD additions jsonb, ADD addition_count integer NOT NULL DEFAULT 0;
CREATE INDEX imports_with_additions_to_undo ON imports (id) WHERE is_undone AND addition_count > 0;
`;
