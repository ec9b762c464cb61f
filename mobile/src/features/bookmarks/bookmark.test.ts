import { sortInMushafOrder } from './bookmark';

test('bookmarks are ordered as in the mushaf, not as text', () => {
  expect(sortInMushafOrder(['10:1', '2:255', '2:3'])).toEqual(['2:3', '2:255', '10:1']);
});

test('an id that names no verse is skipped', () => {
  expect(sortInMushafOrder(['2:287', '94:5'])).toEqual(['94:5']);
});
