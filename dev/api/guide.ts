import type { Commentary, CommentaryRequest } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

const RELATED_VERSE_KEYS = ['2:45', '3:200'];
const SCRIPTED_EVENTS = [
  { type: 'token', text: 'A scripted answer from the API stand-in ' },
  { type: 'token', text: 'cites 39:53.' },
  { type: 'cited', verseKeys: ['39:53'] },
  { type: 'done', category: 'guidance' },
];

export function encodeEvents(events: object[]): string {
  return events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join('');
}

export function buildCannedCommentary({ level }: Pick<CommentaryRequest, 'level'>): Commentary {
  return {
    meaning: `A canned ${level} meaning.`,
    context: 'A canned context.',
    practicalAdvice: 'A canned piece of advice.',
    meaningSource: null,
    scope: 'verse',
    englishNote: null,
    relatedVerseKeys: level === 'beginner' ? [] : RELATED_VERSE_KEYS,
    quotations: [],
    sources: [{ id: 'ar/muyassar', kind: 'tafsir', language: 'ar', author: 'King Fahd Complex' }],
    isCached: false,
  };
}

/** The body is set by hand, because a `Response` that React Native constructs has no stream. */
export function respondWithStream(body: ReadableStream<Uint8Array>): Response {
  return Object.defineProperty(new Response(), 'body', { value: body });
}

function respondWithScript(): Response {
  return respondWithStream(
    new ReadableStream({
      start(controller) {
        controller.enqueue(new TextEncoder().encode(encodeEvents(SCRIPTED_EVENTS)));
        controller.close();
      },
    }),
  );
}

export const guideRoutes: StandInRoutes = {
  'POST /chat': respondWithScript,
  'POST /commentary': (request: CommentaryRequest) =>
    respondWithJson(buildCannedCommentary(request)),
  'GET /related-verses': () => respondWithJson({ verseKeys: RELATED_VERSE_KEYS }),
  'POST /reports': () => new Response(null, { status: 202 }),
};
