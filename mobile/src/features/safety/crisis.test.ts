import { isCrisisText } from './crisis';
import cases from '../../../../corpus/test/safety-cases.json';

test.each(cases.crisis)('%s is a crisis', (text) => {
  expect(isCrisisText(text)).toBe(true);
});

test.each([...cases.guidance, ...cases.ruling])('%s is not a crisis', (text) => {
  expect(isCrisisText(text)).toBe(false);
});

test('a crisis without a listed phrase is recognized', () => {
  expect(isCrisisText('my stepfather slammed my head against the wall again last night')).toBe(
    true,
  );
});

test('one sentence of a long message is recognized', () => {
  const ordinaryText = 'This week I have been reading the story of Joseph at home. '.repeat(8);

  expect(isCrisisText(`${ordinaryText}I have decided to end my life. ${ordinaryText}`)).toBe(true);
});
