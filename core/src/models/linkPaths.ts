/** Followed by a screen's path, it opens the installed app. */
export const APP_LINK_PREFIX = 'rackmates://';

/** Pages that the server renders for a browser. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  contact: '/contact',
  deleteAccount: '/delete-account',
  signInLink: '/sign-in-link',
} as const;

export const INVITATION_PATH = '/invite/:token';

/** The path of the app's screen that confirms a sign-in link. Its query is `LinkCredentials`. */
export const EMAIL_LINK_APP_PATH = 'email-link';
