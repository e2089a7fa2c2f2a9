export default /* sql */ `
ALTER TABLE messages
  ADD notice jsonb,
  ADD is_removed_by_owner boolean NOT NULL DEFAULT false;

-- The crew's name when its owner removed the member; NULL for a member who left.
ALTER TABLE former_memberships ADD removed_from_name text;
`;
