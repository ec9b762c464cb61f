import type { Clock } from './clock';
import type { DirectionRoot } from './directionRoot';
import type { Http } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { SecretStore } from './secretStore';
import type { TimePicker } from './timePicker';

/** Everything the app takes from its device. The entry point supplies the implementations. */
export interface Services {
  clock: Clock;
  DirectionRoot: DirectionRoot;
  http: Http;
  keyValueStore: KeyValueStore;
  network: Network;
  secretStore: SecretStore;
  TimePicker: TimePicker;
}
