export default /* sql */ `
-- The default has 122 random bits, and is evaluated once for each existing crew.
ALTER TABLE crews
  ADD COLUMN invite_token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  ADD COLUMN picture_id uuid UNIQUE REFERENCES media ON DELETE SET NULL;

-- Not UNIQUE: updating a unique column takes a lock that blocks foreign key checks on the user.
ALTER TABLE users ADD COLUMN picture_id uuid REFERENCES media ON DELETE SET NULL;
CREATE INDEX ON users (picture_id);

ALTER TABLE cards ADD COLUMN backdrop_id text;

ALTER TYPE report_target_type ADD VALUE 'crew';
`;
