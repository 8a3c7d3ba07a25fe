import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

/** Opens the system's file picker. Resolves to undefined if the user cancels. */
export async function pickDocument(mimeTypes: readonly string[]): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
  return assets?.[0];
}
