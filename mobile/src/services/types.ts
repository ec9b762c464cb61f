import type { AppleSignIn } from './appleSignIn';
import type { AudioPlayer } from './audioPlayer';
import type { AudioStore } from './audioStore';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DirectionRoot } from './directionRoot';
import type { FileSharing } from './fileSharing';
import type { Http } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photoLibrary';
import type { SecretStore } from './secretStore';
import type { Sockets } from './sockets';
import type { TimePicker } from './timePicker';
import type { Tracking } from './tracking';
import type { ViewCapture } from './viewCapture';

/** Everything the app takes from its device. The entry point supplies the implementations. */
export interface Services {
  appleSignIn: AppleSignIn;
  audioPlayer: AudioPlayer;
  audioStore: AudioStore;
  /** Null when the device cannot make purchases. */
  billing: Billing | null;
  clock: Clock;
  DirectionRoot: DirectionRoot;
  fileSharing: FileSharing;
  http: Http;
  keyValueStore: KeyValueStore;
  network: Network;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  secretStore: SecretStore;
  sockets: Sockets;
  TimePicker: TimePicker;
  tracking: Tracking;
  viewCapture: ViewCapture;
}
