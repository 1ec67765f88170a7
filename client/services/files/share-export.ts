import type { Api } from '@nightjar/domain/api/calls';
import { exportCalls, type ExportName } from '@nightjar/domain/api/owner';
import { shareFile } from './share-file';

export const exportNames = Object.keys(exportCalls) as ExportName[];

async function download(api: Api, kind: ExportName) {
  const text = await api[kind]({});
  return {
    name: exportCalls[kind].path.replace(/.*\//, ''),
    // Decoding the answer drops the byte-order mark, without which Excel garbles accents.
    content: text.replace(/^\uFEFF?/, '\uFEFF'),
  };
}

export async function shareExport(api: Api, kind: ExportName) {
  await shareFile({ ...(await download(api, kind)), mimeType: 'text/csv' });
}

export async function shareAllExports(api: Api, archiveName: string) {
  const { strToU8, zipSync } = await import('fflate');
  const files: Record<string, Uint8Array> = {};
  for (const kind of exportNames) {
    const { name, content } = await download(api, kind);
    files[name] = strToU8(content);
  }
  await shareFile({
    name: `${archiveName}.zip`,
    mimeType: 'application/zip',
    content: zipSync(files),
  });
}
