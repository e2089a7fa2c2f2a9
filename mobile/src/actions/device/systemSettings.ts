import { Linking } from 'react-native';
import { confirmAction } from '../../stores/overlays/dialogStore';

/** Explains a refused permission and offers the app's page in the system settings. */
export async function confirmOpenSystemSettings(title: string, message: string): Promise<void> {
  if (
    await confirmAction({ title, message, confirmLabel: 'Open settings', cancelLabel: 'Not now' })
  )
    await Linking.openSettings();
}
