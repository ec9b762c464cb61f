import type { ViewCapture } from '@/services/viewCapture';
import { captureRef } from 'react-native-view-shot';

export const previewViewCapture: ViewCapture = {
  captureView: (view, { width, height }) =>
    captureRef(view, { format: 'png', result: 'data-uri', width, height }),
};
