import { useInvitations } from './useInvitations';

export function usePendingInvitationCount(): number {
  return useInvitations().length;
}
