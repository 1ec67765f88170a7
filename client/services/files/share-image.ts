import type { View } from 'react-native';
import { shareFile } from './share-file';

export async function shareImage(view: View, name: string) {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const content = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  await shareFile({ name: `${name}.png`, mimeType: 'image/png', content });
}
