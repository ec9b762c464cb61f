import type { Services } from '@/services';
import { deviceClock } from '@/services/device/clock';
import { deviceNetwork } from '@/services/device/network';
import { deviceSockets } from '@/services/device/sockets';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPreviewAudioPlayer } from './audioPlayer';
import { previewAudioStore } from './audioStore';
import { installFallbackFonts } from './fallbackFonts';
import { previewFileSharing } from './fileSharing';
import { previewNotifications } from './notifications';
import { previewPhotoLibrary } from './photoLibrary';
import { PreviewDirectionRoot } from './PreviewDirectionRoot';
import { PreviewTimePicker } from './PreviewTimePicker';
import { previewSecretStore } from './secretStore';
import { installPreviewStyles } from './styles';
import { installPreviewSystemSettings } from './systemSettings';
import { previewViewCapture } from './viewCapture';
import { appleSignInStandIn } from '../standIns/appleSignIn';
import { trackingStandIn } from '../standIns/tracking';

/** The services of the browser preview. */
export function createPreviewServices(apiUrl: string): Services {
  installPreviewStyles();
  installFallbackFonts();
  installPreviewSystemSettings();
  return {
    appleSignIn: appleSignInStandIn,
    audioPlayer: createPreviewAudioPlayer(),
    audioStore: previewAudioStore,
    billing: null,
    clock: deviceClock,
    DirectionRoot: PreviewDirectionRoot,
    fileSharing: previewFileSharing,
    http: { baseUrl: apiUrl, fetch: (url, init) => window.fetch(url, init) },
    keyValueStore: AsyncStorage,
    network: deviceNetwork,
    notifications: previewNotifications,
    photoLibrary: previewPhotoLibrary,
    secretStore: previewSecretStore,
    sockets: deviceSockets,
    TimePicker: PreviewTimePicker,
    tracking: trackingStandIn,
    viewCapture: previewViewCapture,
  };
}
