export default /* sql */ `
-- Written only while the crew is locked.
CREATE TABLE crew_goals (
  crew_id uuid PRIMARY KEY REFERENCES crews ON DELETE CASCADE,
  weekly_goal integer NOT NULL CHECK (weekly_goal BETWEEN 1 AND 14),
  -- [{ effectiveWeekStart, weeklyGoal }], in week order.
  goal_changes jsonb NOT NULL DEFAULT '[]',
  pending_goal integer GENERATED ALWAYS AS ((goal_changes -> -1 ->> 'weeklyGoal')::integer) STORED
    CHECK (pending_goal BETWEEN 1 AND 14),
  -- Equals streak_weeks of the latest closed week.
  streak_weeks integer NOT NULL DEFAULT 0,
  open_week_start date NOT NULL,
  closes_at timestamptz NOT NULL,
  revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON crew_goals (closes_at, crew_id);

CREATE TABLE closed_weeks (
  crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
  week_start date NOT NULL,
  weekly_goal integer NOT NULL,
  -- Derived from the week_progress rows of this week and the streak of the previous one.
  streak_weeks integer NOT NULL,
  closed_at timestamptz NOT NULL,
  PRIMARY KEY (crew_id, week_start)
);

-- One row per required member. A week without rows had fewer than two members.
CREATE TABLE week_progress (
  crew_id uuid NOT NULL,
  week_start date NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  workout_count integer NOT NULL,
  is_met boolean NOT NULL,
  UNIQUE (crew_id, week_start, user_id),
  FOREIGN KEY (crew_id, week_start) REFERENCES closed_weeks ON DELETE CASCADE
);
CREATE INDEX ON week_progress (user_id);
`;
