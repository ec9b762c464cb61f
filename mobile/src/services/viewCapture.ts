import type { View } from 'react-native';

export interface CaptureOptions {
  fileName: string;
  /** In pixels. */
  width: number;
  /** In pixels. */
  height: number;
}

export interface ViewCapture {
  /** Draws `view` into a temporary PNG file and returns its URI. */
  captureView(view: View, options: CaptureOptions): Promise<string>;
  /** Returns a JPEG of the screen that can be a part of a `FormData` body. */
  captureScreen(): Promise<Blob>;
}
