export default /* sql */ `
CREATE TYPE membership_role AS ENUM ('owner', 'member');

CREATE TABLE crews (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role membership_role NOT NULL,
  joined_at timestamptz NOT NULL,
  first_required_week_start date NOT NULL,
  PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (crew_id) WHERE role = 'owner';

-- Lets the crew's history keep naming those who left.
CREATE TABLE former_memberships (
  crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  left_at timestamptz NOT NULL,
  PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX ON former_memberships (user_id);
`;
