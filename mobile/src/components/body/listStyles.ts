import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
