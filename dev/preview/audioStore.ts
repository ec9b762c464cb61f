import type { AudioStore, StoredFile } from '@/services/audioStore';

const CACHE_NAME = 'audio';
const FILE_HEADER = 'X-Stored-File';

const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

/** Keeps the files in the browser's Cache Storage, where they survive a reload. */
export const previewAudioStore: AudioStore = {
  async findFileUri(name) {
    const response = await (await openCache()).match(`/${name}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async writeFile(name, bytes) {
    const blob = new Blob([bytes], { type: 'audio/mpeg' });
    const file: StoredFile = { name, byteCount: blob.size, writtenAtMs: Date.now() };
    const headers = { [FILE_HEADER]: JSON.stringify(file) };
    await (await openCache()).put(`/${name}`, new Response(blob, { headers }));
    return URL.createObjectURL(blob);
  },

  async listFiles() {
    const responses = await (await openCache()).matchAll();
    return responses.map(({ headers }) => JSON.parse(headers.get(FILE_HEADER) as string));
  },

  deleteFile: async (name) => void (await (await openCache()).delete(`/${name}`)),
  clearFiles: async () => void (await caches.delete(CACHE_NAME)),
};
