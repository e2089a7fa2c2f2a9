import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNSUPPORTED_CONTENT_MESSAGE } from '../../services/errorMessages';
import { spacing } from '../../theme';
import { Notice } from '../ui';

export function UnsupportedChallengeNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice icon="system-update" message={`${UNSUPPORTED_CONTENT_MESSAGE} challenge`} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
