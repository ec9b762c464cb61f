import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertTransliteration } from '../src/transliteration';

const CASES = [
  ['underlined letters', '<u>S</U>ir<u>at</U>a', 'Ṣirāṭa'],
  ['an underlined th', '<u>Tha</u>lika', 'Dhālika'],
  ['an underlined italic th', '<u>h</u>if<i><u>th</u></i>uhum<u>a</u>', 'ḥifẓuhumā'],
  ['AA', 'naAAbudu', 'naʿbudu'],
  ['doubled vowels', 'alqayyoomu feehi', 'alqayyūmu fīhi'],
  ['the article before a sun letter', 'a<b>l</b>shshamsi', 'ash-shamsi'],
  ['a silent alif after a prefix', 'wa<b>a</b>lar<u>d</u>a', 'walarḍa'],
  ['a silent u after a prefix', 'wa<b>o</b>sjud', 'wasjud'],
  ['a silent i after a prefix', 'wa<b>i</b>qtarib', 'waqtarib'],
  ['a silent vowel before an underlined letter', 'Fa<b>o</b><u>th</u>kuroonee', 'Fadhkurūnī'],
  ['the mismarked vowel of 6:85', 'wa<b>i</b>ly<u>a</u>sa', 'wailyāsa'],
  ['the mismarked vowel of 18:31', 'way<b>a</b>lbasoona', 'wayalbasūna'],
  ['the mismarked vowel of 30:36', 'Wa<b>i</b><u>tha</u>', 'Waidhā'],
  ['an ending that is silent at a pause', 'a<u>h</u>ad<b>un</b>', 'aḥadun'],
] as const;

for (const [description, markup, expected] of CASES) {
  test(`converts ${description}`, () => {
    assert.equal(convertTransliteration(markup), expected);
  });
}
