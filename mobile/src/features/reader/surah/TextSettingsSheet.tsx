import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, Section, SegmentedControl, Sheet, ToggleRow } from '@/components';
import { useProfile, useUpdateProfile, type Profile } from '@/features/profile';
import { ArabicText, useReadingPreferences } from '@/features/verse';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { getArabicText } from '@/quran';

const SAMPLE_VERSE_KEY = '94:6';
const SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
const FONTS = ['scheherazade', 'amiri', 'naskh'] as const;

export function TextSettingsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { showsTransliteration } = useReadingPreferences();
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();
  const saveChanges = (changes: Partial<Profile>): Promise<void> =>
    updateProfile(changes).catch(reportSaveFailure);

  return (
    <Sheet isVisible title={t('reader.textSettings')} onClose={onClose} testID="text-settings">
      <Card tone="band">
        <ArabicText align="center">{getArabicText(SAMPLE_VERSE_KEY)}</ArabicText>
      </Card>
      <Section label={t('reader.textSize')}>
        <SegmentedControl
          label={t('reader.textSize')}
          options={SIZES.map((value) => ({ value, label: t(`reader.sizes.${value}`) }))}
          value={profile.arabicTextSize}
          onChange={(arabicTextSize) => saveChanges({ arabicTextSize })}
        />
      </Section>
      <Section label={t('reader.font')}>
        <SegmentedControl
          label={t('reader.font')}
          options={FONTS.map((value) => ({ value, label: t(`reader.fonts.${value}`) }))}
          value={profile.quranFont}
          onChange={(quranFont) => saveChanges({ quranFont })}
        />
      </Section>
      <ListGroup>
        <ToggleRow
          label={t('reader.transliteration')}
          description={t('reader.transliterationHint')}
          isOn={showsTransliteration}
          onChange={(isOn) => saveChanges({ showsTransliteration: isOn })}
          testID="toggle-transliteration"
        />
      </ListGroup>
    </Sheet>
  );
}
