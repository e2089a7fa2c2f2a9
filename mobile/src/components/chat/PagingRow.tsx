import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layoutStyles, sizes, usePalette } from '../../theme';
import { Button } from '../ui';
import type { MessagePaging } from './useOlderMessages';

/** Has one height in every state, so that loading a page moves no message. */
export const PagingRow = memo(function PagingRow({
  direction,
  status,
  loadPage,
}: MessagePaging & { direction: 'earlier' | 'later' }): ReactElement {
  const colors = usePalette();
  return (
    <View style={[layoutStyles.centered, styles.row]}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={`Loading ${direction} messages`} color={colors.accent} />
      )}
      {status === 'available' && (
        <Button
          label={`Load ${direction} messages`}
          icon="refresh"
          variant="link"
          size="medium"
          onPress={loadPage}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { height: sizes.touchTarget } });
