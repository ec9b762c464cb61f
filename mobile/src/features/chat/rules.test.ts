import { profileSchema } from '@/features/profile';
import { countCharacters } from '@/lib/countCharacters';

import { buildTitle } from './conversations';
import { buildChatRequest, listExchanges } from './exchanges';
import { messageCollection, type Message } from './records';
import { selectStarterQuestions } from './starterQuestions';
import { splitAnswer } from './thread/answerBlocks';

function buildMessage(id: string, fields: Partial<Message> = {}): Message {
  return messageCollection.schema.parse({
    id,
    conversationId: 'c',
    role: id.endsWith('answer') ? 'assistant' : 'user',
    text: id,
    citedVerseKeys: [],
    status: 'done',
    createdAt: '2027-01-15T09:00:00.000Z',
    ...fields,
  });
}

test.each(['word '.repeat(30), '𞸀'.repeat(80)])('a long title is cut to 60 characters', (text) => {
  expect(countCharacters(buildTitle(text))).toBeLessThanOrEqual(60);
});

test('a verse is shown once, after the first paragraph that cites it', () => {
  const blocks = splitAnswer('See 112:1-2.\n\nAgain 112:1, and 9:5.', ['112:1', '112:2']);

  expect(blocks.map(({ verseKeys }) => verseKeys)).toEqual([['112:1', '112:2'], []]);
});

test('the history leaves out failed answers and the question itself', () => {
  const question = buildMessage('2');
  const messages = [buildMessage('1'), buildMessage('1_answer', { status: 'error' }), question];

  const request = buildChatRequest(question, messages, profileSchema.parse({ uiLanguage: 'en' }));

  expect(request.history?.map(({ text }) => text)).toEqual(['1']);
});

test('the live exchange replaces its stored one', () => {
  const live = { question: buildMessage('1'), answer: buildMessage('1_answer', { text: 'new' }) };

  expect(listExchanges([buildMessage('1'), buildMessage('1_answer')], live)).toEqual([live]);
});

test('a user with one topic gets three different starters, their own first', () => {
  const questions = selectStarterQuestions(['patience'], 'en', 0);

  expect(new Set(questions).size).toBe(3);
  expect(questions[0]).toContain('patience');
});
