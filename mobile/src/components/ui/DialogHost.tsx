import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { closeDialog, useDialogStore, type Dialog } from '../../stores/overlays/dialogStore';
import { defineStyles, spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';

const cancelDialog = (): void => closeDialog(null);

function DialogView({ title, message, actions, cancelLabel = 'Cancel' }: Dialog): ReactElement {
  const styles = useStyles();
  useAndroidBack(cancelDialog);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ScrollView
      role="alertdialog"
      aria-label={title}
      aria-modal
      // React Native maps aria-modal for pressables only.
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.container}
    >
      <Card style={styles.card} onAccessibilityEscape={cancelDialog}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <Column gap="sm" style={styles.actions}>
          {actions.map(({ label, value, variant }) => (
            <Button
              key={value}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button label={cancelLabel} variant="plain" size="medium" onPress={cancelDialog} />
        </Column>
      </Card>
    </ScrollView>
  );
}

/** Renders the dialog of `showDialog` and `confirmAction`. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog && <DialogView {...dialog} />;
}

const useStyles = defineStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  card: { padding: spacing.xl, paddingBottom: spacing.md },
  actions: { marginTop: spacing.sm },
}));
