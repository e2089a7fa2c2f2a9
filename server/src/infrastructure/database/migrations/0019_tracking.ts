export default /* sql */ `
ALTER TYPE tracking_type ADD VALUE 'distance';
ALTER TYPE tracking_type ADD VALUE 'weightedDistance';

ALTER TABLE exercise_preferences
  ADD COLUMN weight_step_lb double precision,
  ADD COLUMN bar_weight_lb double precision;
`;
