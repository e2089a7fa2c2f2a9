export default /* sql */ `
CREATE TABLE crew_goals (
  crew_id uuid PRIMARY KEY REFERENCES crews ON DELETE CASCADE,
  weekly_goal integer NOT NULL CHECK (weekly_goal BETWEEN 1 AND 14),
  pending_goal integer CHECK (pending_goal BETWEEN 1 AND 14),
  streak_weeks integer NOT NULL DEFAULT 0
);
`;
