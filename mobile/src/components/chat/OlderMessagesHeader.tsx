import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layoutStyles, sizes, usePalette } from '../../theme';
import { Button } from '../ui';
import type { OlderMessages } from './useOlderMessages';

/** Has one height in every state, so that loading a page moves no message. */
export function OlderMessagesHeader({ status, loadPage }: OlderMessages): ReactElement {
  const colors = usePalette();
  return (
    <View style={[layoutStyles.centered, styles.header]}>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />
      )}
      {status === 'available' && (
        <Button
          label="Load earlier messages"
          icon="refresh"
          variant="link"
          size="medium"
          onPress={loadPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { height: sizes.touchTarget } });
