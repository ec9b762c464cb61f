import { getArabicText } from '@/quran';

import { buildSnippet, type Snippet } from './snippet';

const joinParts = ({ parts }: Snippet): string => parts.map(({ text }) => text).join('');
const listMatches = ({ parts }: Snippet): string[] =>
  parts.filter(({ isMatch }) => isMatch).map(({ text }) => text);

test('a short text stays whole', () => {
  expect(joinParts(buildSnippet('one two three', ['two'], 5))).toBe('one two three');
});

test('adjacent matches form one part', () => {
  const snippet = buildSnippet('one Two, three four', ['two', 'three'], 5);

  expect(listMatches(snippet)).toEqual(['Two, three']);
});

test('an excerpt surrounds the most matches and marks both cuts', () => {
  const snippet = buildSnippet('x a b c d e f x y g h i j k', ['x', 'y'], 5);

  expect(joinParts(snippet)).toBe('… f x y g h …');
});

test('an excerpt starts and ends with a sentence where one fits', () => {
  const snippet = buildSnippet(
    'One two three. Do not, ever, despair now. Four five six',
    ['despair'],
    7,
  );

  expect(joinParts(snippet)).toBe('… Do not, ever, despair now. …');
});

test('a word in the common spelling marks its Uthmani form', () => {
  const text = getArabicText('2:153');

  const snippet = buildSnippet(text, ['الصابرين'], 40);

  expect(listMatches(snippet)).toEqual([text.split(' ').at(-1)]);
});
