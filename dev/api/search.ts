import type { SearchResponse } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

const FIXED_RESPONSE: SearchResponse = {
  results: ['2:153', '2:45', '3:200'].map((verseKey) => ({
    verseKey,
    snippet: 'A canned snippet from the API stand-in.',
    matchedWords: ['patience', 'patient', 'persevere'],
  })),
};

export const searchRoutes: StandInRoutes = {
  'POST /search': () => respondWithJson(FIXED_RESPONSE),
};
