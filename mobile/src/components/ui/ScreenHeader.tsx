import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { goBack } from '../../navigation/routes/navigation';
import { sizes, spacing } from '../../theme';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'expand-more', label: 'Minimise' },
} as const;

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `none` is the first screen of a tab, which has a large title. */
  backButton?: keyof typeof BACK_BUTTONS | 'none';
  onBack?: PressHandler;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backButton = 'back',
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const hasBackButton = backButton !== 'none';
  return (
    <Row gap="xs" style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack} />}
      <Column fill>
        <Text role="heading" variant={hasBackButton ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  withBackButton: { paddingLeft: spacing.xs },
});
