export default /* sql */ `
-- A report outlives its reporter's account.
ALTER TABLE abuse_reports
  ALTER reporter_id DROP NOT NULL,
  DROP CONSTRAINT abuse_reports_reporter_id_fkey,
  ADD FOREIGN KEY (reporter_id) REFERENCES users ON DELETE SET NULL;
`;
