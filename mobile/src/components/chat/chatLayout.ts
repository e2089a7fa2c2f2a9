import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

/** The width of the avatar column, by which other people's content is indented. */
export const AVATAR_COLUMN_WIDTH = sizes.avatar + spacing.sm;

export const chatStyles = StyleSheet.create({ menuButton: { marginRight: -spacing.md } });
