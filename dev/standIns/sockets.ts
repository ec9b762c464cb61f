import type { Sockets } from '@/services/sockets';

import { getSwitches } from '../switches';

/** Never connects. Sync is correct without realtime events. */
export const silentSockets: Sockets = { openSocket: () => () => undefined };

export function applySocketSwitch(sockets: Sockets): Sockets {
  return {
    openSocket: (options) =>
      (getSwitches().usesApiStandIn ? silentSockets : sockets).openSocket(options),
  };
}
