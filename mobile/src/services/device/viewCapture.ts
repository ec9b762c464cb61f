import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, captureScreen } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { openCacheDirectory } from './cacheDirectory';

export const deviceViewCapture: ViewCapture = {
  async captureView(view, { fileName, width, height }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    const file = new File(openCacheDirectory('temporary'), fileName);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  async captureScreen() {
    const base64 = await captureScreen({ format: 'jpg', quality: 0.7, result: 'base64' });
    const file = new File(openCacheDirectory('temporary'), 'screenshot.jpg');
    file.write(base64, { encoding: 'base64' });
    return file;
  },
};
