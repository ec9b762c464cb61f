import { findMatchingIds, indexEntries } from './searchIndex';

const INDEX = indexEntries([
  { id: 'en', promptText: 'What helped?', body: 'Walking by the river', verseKey: '2:153' },
  { id: 'ar', promptText: '', body: 'تعلّمت بِالصَّبْرِ', verseKey: null },
  { id: 'tr', promptText: '', body: 'İyilik için şükrettim', verseKey: null },
]);

test.each([
  ['RIVER walk', ['en']],
  ['helped', ['en']],
  ['2:153', ['en']],
  ['صبر', ['ar']],
  ['iyilik sukret', ['tr']],
  ['river mountain', []],
  ['.*', []],
])('"%s" matches %j', (query, expectedIds) => {
  expect(findMatchingIds(INDEX, query)).toEqual(expectedIds);
});
