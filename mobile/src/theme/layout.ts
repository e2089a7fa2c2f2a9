import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 60,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  avatarSmall: 28,
  avatar: 36,
  avatarLarge: 52,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
