// PLACEHOLDER(chat)
export function useUnreadCount(): number {
  return 0;
}
