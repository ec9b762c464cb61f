import type { AuthSession } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

const USER_ID = '00000000-0000-4000-8000-000000000001';
const YEAR_2100_SECONDS = 4_102_444_800;

const SESSION: AuthSession = {
  userId: USER_ID,
  accessToken: `header.${btoa(JSON.stringify({ sub: USER_ID, exp: YEAR_2100_SECONDS }))}.signature`,
};

export const authRoutes: StandInRoutes = {
  'DELETE /account': () => new Response(null, { status: 204 }),
  'POST /auth/apple': () => respondWithJson(SESSION),
  'POST /auth/guest': () => respondWithJson(SESSION),
  'POST /auth/refresh': () => respondWithJson(SESSION),
};
