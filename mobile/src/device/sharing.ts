import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// A shared file is left for the system to evict, because on Android the receiving app may read it
// after the share sheet has closed.
function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  return file;
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareCsv(fileName: string, content: ArrayBuffer): Promise<void> {
  const file = createCacheFile(fileName);
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function shareView(fileName: string, view: RefObject<View | null>): Promise<void> {
  // The library's own temporary file has a random name, which the recipient would see.
  const content = await captureRef(view, { format: 'png', result: 'base64' });
  const file = createCacheFile(fileName);
  file.write(content, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
