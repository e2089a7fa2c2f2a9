/** Others can get an address's code refused, so these texts point to the link, which they cannot. */
export const CODE_ERROR_MESSAGES = {
  expired_code: 'That code has expired. Open the link in the e-mail, or ask for a new code.',
  rate_limited: 'Too many wrong codes were tried. Open the link in the e-mail instead.',
} as const;

export const LINK_ERROR_MESSAGES = {
  expired_code: 'That link has expired or was already used. Ask for a new code.',
} as const;
