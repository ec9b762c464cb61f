export interface PhotoLibrary {
  /** Asks for permission to add photos, never to read them. Returns whether it is granted. */
  requestWritePermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}
