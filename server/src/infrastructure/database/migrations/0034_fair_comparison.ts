export default /* sql */ `
CREATE TYPE challenge_scoring AS ENUM ('absolute', 'percent');
ALTER TABLE challenges ADD scoring challenge_scoring NOT NULL DEFAULT 'absolute',
  ADD CHECK (scoring = 'absolute' OR type = 'lift_gain');

CREATE TYPE rank_standard AS ENUM ('default', 'womens');
-- NULL until the first choice, so that Finish reads rank_standard_changes only for those who made one.
ALTER TABLE users ADD rank_standard rank_standard, ADD rank_standard_chosen_at timestamptz;
ALTER TABLE rank_announcements ADD standard rank_standard NOT NULL DEFAULT 'default';

CREATE TABLE rank_standard_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  changed_at timestamptz NOT NULL,
  standard rank_standard NOT NULL,
  earlier_workout_ids uuid[] NOT NULL,
  PRIMARY KEY (user_id, changed_at)
);
`;
