export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system share sheet. It does not report whether the user shared or dismissed it. */
export interface FileSharing {
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Writes the text to a temporary file, in UTF-8, and shares that file. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes every temporary file: shared texts and captured images. */
  clearTemporaryFiles(): Promise<void>;
}
