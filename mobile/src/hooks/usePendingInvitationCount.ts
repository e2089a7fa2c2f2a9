// PLACEHOLDER(cards)
export function usePendingInvitationCount(): number {
  return 0;
}
