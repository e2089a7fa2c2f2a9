import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { layoutStyles, radii, sizes, spacing, usePalette, type Tone } from '../../theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A trailing action. */
  children?: ReactNode;
}

/** An inline message, such as a form's failure or "Offline". */
export function Notice({ message, tone = 'info', icon, children }: NoticeProps): ReactElement {
  const colors = usePalette();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon
        name={icon ?? (isError ? 'error-outline' : 'info-outline')}
        size={sizes.iconMedium}
        color={tone}
      />
      <Text variant="caption" style={[layoutStyles.fill, styles.message]}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  message: { paddingVertical: spacing.md },
});
