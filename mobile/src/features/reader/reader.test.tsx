import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getArabicText, getTranslation } from '@/quran';

import { renderApp } from '../../../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test.each([
  [1, false],
  [2, true],
  [9, false],
  [95, true],
])('surah %d has a basmala heading: %s', async (surahNumber, hasHeading) => {
  await renderApp({ url: `/surah/${surahNumber}` });

  await screen.findByTestId(`verse-row-${surahNumber}:1`);

  expect(screen.queryByTestId('basmala-heading') !== null).toBe(hasHeading);
});

test.each([
  ['none', true],
  ['fluent', false],
])('with arabicReading %s the transliteration shows: %s', async (arabicReading, isShown) => {
  await renderApp({ url: '/surah/112', profile: { arabicReading } });

  await screen.findByTestId('verse-row-112:1');

  expect(screen.queryAllByTestId('transliteration').length > 0).toBe(isShown);
});

test.each(['/verse/2:287', '/verse/abc', '/surah/115', '/surah/2?ayah=0', '/share/0:1'])(
  '%s shows the not-found screen',
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByText('This verse does not exist')).toBeOnTheScreen();
  },
);

test('Next on the last verse of a surah opens the next surah', async () => {
  await renderApp({ url: '/verse/1:7' });

  fireEvent.press(await screen.findByRole('button', { name: 'Next verse' }));

  expect(await screen.findByText('Verse 1 of 286')).toBeOnTheScreen();
});

test('the last verse has no next one', async () => {
  await renderApp({ url: '/verse/114:6' });

  expect(await screen.findByRole('button', { name: 'Next verse' })).toBeDisabled();
});

test('Copy takes the Arabic, the translation, the reference and the credit', async () => {
  await renderApp({ url: '/verse/94:5' });

  fireEvent.press(await screen.findByRole('button', { name: 'Copy the verse' }));

  await waitFor(() =>
    expect(setStringAsync).toHaveBeenCalledWith(
      `${getArabicText('94:5')}\n\n${getTranslation('94:5', 'en')}\n\nAsh-Sharh 94:5\nTranslation: Saheeh International`,
    ),
  );
});

test('a sajda verse is marked', async () => {
  await renderApp({ url: '/verse/96:19' });

  expect(await screen.findByText('Sajda')).toBeOnTheScreen();
});

test('the reader shows a tafsir of several verses once, after the last of them', async () => {
  await renderApp({ url: '/surah/94', profile: { translationLanguage: 'ar' } });

  const lastRow = await screen.findByTestId('verse-row-94:4');

  const tafsir = getTranslation('94:1', 'ar');
  expect(screen.getAllByText(tafsir)).toHaveLength(1);
  expect(within(lastRow).getByText(tafsir)).toBeOnTheScreen();
});

test('the reader labels a translation that is incomplete in its source', async () => {
  await renderApp({ url: '/surah/3?ayah=200', profile: { translationLanguage: 'tr' } });

  const row = await screen.findByTestId('verse-row-3:200');

  expect(within(row).getByText(/eksik/)).toBeOnTheScreen();
});
