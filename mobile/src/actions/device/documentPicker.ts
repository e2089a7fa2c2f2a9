import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

/** Resolves with `undefined` when the user cancels. */
export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  // File providers report several MIME types for CSV, so the picker does not filter by type.
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}
