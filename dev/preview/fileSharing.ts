import type { FileSharing } from '@/services/fileSharing';

import { downloadFile } from './downloadFile';

/** A browser download stands for the share sheet. */
export const previewFileSharing: FileSharing = {
  shareFile: async (uri) => downloadFile(uri, 'shared'),
  shareTextFile: async ({ fileName, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  clearTemporaryFiles: async () => undefined,
};
