import type { DailyEntry, DailyRequest } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

function buildCannedEntry({ date, language, verseKey }: DailyRequest): DailyEntry {
  return {
    date,
    language,
    status: 'ready',
    verseKey: verseKey ?? '2:153',
    topic: 'patience',
    selectionReason: {
      kind: 'topic',
      topic: 'patience',
      signalType: null,
      lifeSituation: null,
      mood: null,
      intention: null,
    },
    reflection: 'A canned reflection from the API stand-in.',
    journalPrompt: 'A canned journal prompt?',
    practice: 'A canned practice.',
    dua: 'A canned personal dua.',
    quranicDuaId: '7:126',
    relatedVerseKey: '94:5',
    upcomingVerseKeys: ['13:28', '94:6', '93:3', '39:53', '2:152', '65:3', '3:139'],
    completed: false,
    completedAt: null,
  };
}

export const dailyRoutes: StandInRoutes = {
  'POST /daily': (request: DailyRequest) => respondWithJson(buildCannedEntry(request)),
};
