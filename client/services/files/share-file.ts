import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** The file outlives the share sheet, because the app that takes it may read it later. */
export async function shareFile({ name, mimeType, content }: SharedFile) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function forgetSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
