import type { ViewCapture } from '@/services/viewCapture';
import { captureRef, captureScreen } from 'react-native-view-shot';

export const previewViewCapture: ViewCapture = {
  captureView: (view, { width, height }) =>
    captureRef(view, { format: 'png', result: 'data-uri', width, height }),
  async captureScreen() {
    const dataUri = await captureScreen({ format: 'jpg', quality: 0.7, result: 'data-uri' });
    return (await fetch(dataUri)).blob();
  },
};
