import { isCrisisText } from './crisis';
import cases from '../../../../corpus/test/safety-cases.json';

test.each(cases.crisis)('%s is a crisis', (text) => {
  expect(isCrisisText(text)).toBe(true);
});

test.each([...cases.guidance, ...cases.ruling])('%s is not a crisis', (text) => {
  expect(isCrisisText(text)).toBe(false);
});
