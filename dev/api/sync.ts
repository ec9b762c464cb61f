import type { SyncRequest, SyncResponse } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

function acceptChanges({ cursor, changes }: SyncRequest): SyncResponse {
  return {
    cursor: cursor + changes.length,
    changes: [],
    hasMore: false,
    results: changes.map((_change, index) => ({
      status: 'accepted',
      revision: cursor + index + 1,
      current: null,
      message: null,
    })),
  };
}

export const syncRoutes: StandInRoutes = {
  'POST /sync': (request: SyncRequest) => respondWithJson(acceptChanges(request)),
  'POST /events': () => respondWithJson(null, 202),
};
