import { respondWithTestAudio } from './audio';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { dailyRoutes } from './daily';
import { guideRoutes } from './guide';
import { respondWithError, type StandInRoutes } from './responses';
import { searchRoutes } from './search';
import { syncRoutes } from './sync';

const ROUTES: StandInRoutes = {
  ...authRoutes,
  ...billingRoutes,
  ...dailyRoutes,
  ...guideRoutes,
  ...searchRoutes,
  ...syncRoutes,
};

/** The API stand-in: canned answers that need no server. */
export async function fetchFromStandIn(path: string, init?: RequestInit): Promise<Response> {
  if (path.startsWith('/audio/')) return respondWithTestAudio();
  const respond = ROUTES[`${init?.method?.toUpperCase() ?? 'GET'} ${path.split('?')[0]}`];
  const body = typeof init?.body === 'string' ? JSON.parse(init.body) : undefined;
  return respond ? respond(body as never) : respondWithError(404, 'not_found');
}
