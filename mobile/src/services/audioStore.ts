export interface StoredFile {
  name: string;
  byteCount: number;
  writtenAtMs: number;
}

/** The directory of cached audio. The system may delete any of its files at any time. */
export interface AudioStore {
  /** Returns a URI that the player can load, or null when the file is absent. */
  findFileUri(name: string): Promise<string | null>;
  /** Returns the file's URI. The file appears complete or not at all. */
  writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  listFiles(): Promise<StoredFile[]>;
  /** Does nothing when the file is absent. */
  deleteFile(name: string): Promise<void>;
  clearFiles(): Promise<void>;
}
