export default /* sql */ `
ALTER TABLE custom_exercises
  ADD COLUMN primary_muscles text[],
  ADD COLUMN secondary_muscles text[],
  ADD COLUMN note text;

ALTER TABLE exercise_preferences ADD COLUMN pinned_note text;
`;
