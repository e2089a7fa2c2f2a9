import { Linking } from 'react-native';
import { confirmAction } from './dialogStore';

/** Explains a refused permission and offers the app's page in the system settings. */
export async function offerSystemSettings(title: string, message: string): Promise<void> {
  if (
    await confirmAction({ title, message, confirmLabel: 'Open settings', cancelLabel: 'Not now' })
  )
    await Linking.openSettings();
}
