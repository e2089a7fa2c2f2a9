export default /* sql */ `
ALTER TABLE splits
  ADD COLUMN weeks jsonb,
  ADD COLUMN training_maxes jsonb,
  ADD COLUMN chosen_position jsonb;

-- One element per element of performed_blocks; NULL when no block followed a split item.
ALTER TABLE exercise_performances ADD COLUMN block_plans jsonb;
`;
