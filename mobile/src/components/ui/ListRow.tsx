import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: PressHandler;
  /** The role and state of a pressable row that is not a plain button. */
  controlProps?: Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
  controlProps,
}: ListRowProps): ReactElement {
  const titleColor = isDestructive ? 'error' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      {leading}
      {subtitle ? (
        <Column fill>
          <Text variant="bodyBold" color={titleColor}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
      ) : (
        <Text variant="bodyBold" color={titleColor} style={layoutStyles.fill}>
          {title}
        </Text>
      )}
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable {...controlProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '45%' },
});
