export default /* sql */ `
-- A row exists only while its message is visible, so a table that references it is emptied with the message.
CREATE TABLE message_attachments (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  content jsonb NOT NULL
);

ALTER TABLE splits ADD source_id uuid;
CREATE INDEX ON splits (source_id) WHERE source_id IS NOT NULL;
`;
