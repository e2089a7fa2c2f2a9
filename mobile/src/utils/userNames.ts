import { formatList } from './format';

const MAX_LISTED_NAMES = 3;

export const DELETED_USER_NAME = 'Deleted user';

/** For a user whose account exists, and whom none of the viewer's crews lists. */
export const FORMER_MEMBER_NAME = 'Former member';

/** "Maya, Jo and Ben", "Maya, Jo and 2 others" */
export function joinNames(names: readonly string[]): string {
  return formatList(
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, MAX_LISTED_NAMES - 1), `${names.length - MAX_LISTED_NAMES + 1} others`]
      : names,
  );
}
