export default /* sql */ `
-- One row per mail. It outlives its code and link by a day, because the address's budgets count it.
ALTER TABLE email_codes
  DROP CONSTRAINT email_codes_pkey,
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL before the mail is accepted, and once the code is consumed or replaced.
  ALTER COLUMN code_hash DROP NOT NULL,
  -- NULL once the link is consumed.
  ADD COLUMN link_hash text,
  ADD COLUMN created_at timestamptz;
UPDATE email_codes SET created_at = expires_at - interval '10 minutes';
ALTER TABLE email_codes ALTER COLUMN created_at SET NOT NULL;
CREATE INDEX ON email_codes (email_hash);

ALTER TABLE sessions
  -- Shown to the user's other devices in place of id, which permits revocation without a token.
  ADD COLUMN device_id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN device_name text,
  -- Earlier use was not recorded, so existing sessions count as used at the upgrade.
  ADD COLUMN last_used_at timestamptz NOT NULL DEFAULT now();
ALTER TABLE sessions ALTER COLUMN last_used_at DROP DEFAULT;

-- The age of an existing password is unknown, so it counts from the upgrade.
ALTER TABLE users ADD COLUMN password_set_at timestamptz;
UPDATE users SET password_set_at = now() WHERE password_hash IS NOT NULL;
`;
