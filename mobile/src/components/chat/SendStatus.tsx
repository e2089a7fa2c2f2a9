import type { ErrorCode } from '@rackmates/core/models/errors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OutgoingMessage } from '../../services/chat/chatState';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import { useChatStore } from '../../stores/chat/chatStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { layoutStyles, spacing } from '../../theme';
import { Button, Column, ProgressBar, Row, Text } from '../ui';

interface SendFailureProps {
  summary: string;
  errorCode: ErrorCode;
  actionLabel: string;
  onPress: () => void;
}

export function SendFailure({
  summary,
  errorCode,
  actionLabel,
  onPress,
}: SendFailureProps): ReactElement {
  return (
    <Row justify="flex-end">
      <Text role="alert" variant="caption" color="error" align="right" style={layoutStyles.shrink}>
        {summary} {USER_MESSAGE_BY_ERROR_CODE[errorCode]}
      </Text>
      <Button label={actionLabel} variant="link" size="medium" onPress={onPress} />
    </Row>
  );
}

/** `fetch` reports no sent bytes, so the bar advances by photo. */
export function UploadProgress({
  message: { id, mediaIds = [] },
}: {
  message: OutgoingMessage;
}): ReactElement {
  const isOffline = useIsOffline();
  const index = useChatStore(({ uploadIndexesById }) =>
    isOffline ? undefined : uploadIndexesById[id],
  );
  const idleLabel = isOffline ? 'Waiting for a connection' : 'Sending…';
  const label =
    index === undefined ? idleLabel : `Sending photo ${index + 1} of ${mediaIds.length}`;
  return (
    <Column gap="xs" style={styles.progress}>
      <ProgressBar
        label={label}
        progress={index === undefined ? 0 : (index + 0.5) / mediaIds.length}
      />
      <Text aria-hidden variant="small" color="textSecondary" align="right">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'flex-end', width: '60%', paddingVertical: spacing.xs },
});
