import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useShowToast } from '@/components';
import { describeEdition, useReadingPreferences } from '@/features/verse';
import type { Language } from '@/i18n';
import { formatReference, getArabicText, getTranslation, type VerseKey } from '@/quran';

function formatVerseAsText(verseKey: VerseKey, language: Language): string {
  const source = `${formatReference(verseKey, language)}\n${describeEdition(language, verseKey)}`;
  return [getArabicText(verseKey), getTranslation(verseKey, language), source].join('\n\n');
}

export function CopyButton({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { translationLanguage } = useReadingPreferences();

  async function copyVerse(): Promise<void> {
    const isCopied = await setStringAsync(formatVerseAsText(verseKey, translationLanguage));
    showToast({ message: t(isCopied ? 'verseDetail.copied' : 'errors.unknown') });
  }

  return (
    <IconButton
      icon="copy"
      label={t('verseDetail.copy')}
      variant="onHero"
      onPress={copyVerse}
      testID="copy-verse"
    />
  );
}
