/** The localStorage keys of the stand-ins, which browser tests also set. */
export const TOKEN_KEY = 'dev:sessionToken';
export const CLOCK_OFFSET_KEY = 'dev:clockOffsetMs';
export const CALENDAR_KEY = 'dev:calendarEvents';
