import type { SharedFile } from './share-file';

/** A download may start long after the click, so its address is kept until the next one. */
let lastUrl = '';

export const forgetSharedFiles = () => URL.revokeObjectURL(lastUrl);

/** A browser downloads what a phone would share. */
export function shareFile({ name, mimeType, content }: SharedFile) {
  forgetSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  return Promise.resolve();
}
