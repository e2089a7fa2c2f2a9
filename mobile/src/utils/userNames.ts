export const DELETED_USER_NAME = 'Deleted user';

/** For a user whose account exists, and whom none of the viewer's crews lists. */
export const FORMER_MEMBER_NAME = 'Former member';
