import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('on %s at 3x, 1080 by 1920 pixels are requested as %j', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await deviceViewCapture.captureView({}, { fileName: 'verse.png', width: 1080, height: 1920 });

  expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
});
