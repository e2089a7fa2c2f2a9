export default /* sql */ `
CREATE TYPE report_target_type AS ENUM ('message', 'card', 'user');

-- A report holds text of both users, so it is erased with either account.
CREATE TABLE abuse_reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  -- The text at the time of the report; its author can edit or delete the original.
  target_text text NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  mailed_at timestamptz,
  resolved_at timestamptz
);
CREATE INDEX ON abuse_reports (reporter_id);
CREATE INDEX ON abuse_reports (reported_user_id);
CREATE INDEX ON abuse_reports (created_at) WHERE mailed_at IS NULL;
CREATE INDEX ON abuse_reports (created_at) WHERE resolved_at IS NULL;
`;
