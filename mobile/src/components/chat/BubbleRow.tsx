import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Avatar } from '../users/Avatar';
import { AVATAR_COLUMN_WIDTH } from './chatLayout';

interface BubbleRowProps {
  isOwn: boolean;
  /** Omit it inside a group, where only the last row has an avatar; `null` is a deleted user. */
  avatarUser?: PublicUser | null;
  /** The time or delivery state. It sits beside the bubble, so that a change moves no row. */
  status?: ReactNode;
  children: ReactNode;
}

/** Aligns a bubble to its sender's side. */
export function BubbleRow({ isOwn, avatarUser, status, children }: BubbleRowProps): ReactElement {
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && (
        <View style={styles.avatar}>
          {avatarUser !== undefined && <Avatar user={avatarUser} />}
        </View>
      )}
      {children}
      <View style={[styles.status, isOwn && styles.ownStatus]}>{status}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  ownRow: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_COLUMN_WIDTH, paddingBottom: spacing.xs },
  status: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  ownStatus: { alignItems: 'flex-end', marginLeft: spacing.xl },
});
