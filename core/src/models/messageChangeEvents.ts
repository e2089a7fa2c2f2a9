/** Each of these events carries the whole message after the change. */
export const MESSAGE_CHANGE_EVENTS = [
  'message:new',
  'message:update',
  'message:delete',
  'reaction',
] as const;
export type MessageChangeEvent = (typeof MESSAGE_CHANGE_EVENTS)[number];
