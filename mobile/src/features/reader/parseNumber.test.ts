import { parseNumber } from './parseNumber';

test.each(['255', ' 255 ', '٢٥٥', '۲۵۵', '২৫৫'])('"%s" is 255', (text) => {
  expect(parseNumber(text, 286)).toBe(255);
});

test.each(['', '0', '287', '2.5', '2a'])('"%s" is not a number from 1 to 286', (text) => {
  expect(parseNumber(text, 286)).toBeNull();
});
