import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Reactions and message actions' }];

interface AttachmentCardProps {
  icon: ComponentProps<typeof Icon>['name'];
  title: string;
  subtitle: string;
  onPress: () => void;
  onLongPress: () => void;
  /** Controls below the title. */
  children?: ReactNode;
}

/** The frame of an attachment's bubble. */
export function AttachmentCard({
  icon,
  title,
  subtitle,
  children,
  ...pressHandlers
}: AttachmentCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable
        {...pressHandlers}
        aria-label={`${title}, ${subtitle}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={pressHandlers.onLongPress}
        style={styles.header}
      >
        <Icon name={icon} color="accent" />
        <View style={[layoutStyles.shrink, styles.text]}>
          <Text variant="bodyBold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  text: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
