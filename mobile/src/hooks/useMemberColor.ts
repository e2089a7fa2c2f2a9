import { useAuthStore } from '../stores/authStore';
import { colors, memberColors } from '../theme';

/** Returns the colour that identifies a user on every screen; `null` stands for a deleted user. */
export function useMemberColor(userId: string | null): string {
  const isViewer = useAuthStore(({ user }) => user?.id === userId);
  if (userId === null) return colors.textSecondary;
  const index = parseInt(userId.slice(0, 8), 16) % memberColors.length;
  return isViewer ? colors.accent : (memberColors[index] ?? colors.info);
}
