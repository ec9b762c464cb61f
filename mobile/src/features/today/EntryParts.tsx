import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AiLabel, AppText, Card, Row, Section } from '@/components';
import { PlayButton } from '@/features/audio';
import { JournalPromptCard } from '@/features/journal';
import { useProfile } from '@/features/profile';
import { ReportButton } from '@/features/reports';
import { VerseCard } from '@/features/verse';

import { DuaSection } from './DuaSection';
import type { Entry } from './entries';

/** The parts of a ready entry that the user's daily minutes call for. */
export function EntryParts({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { dailyMinutes } = useProfile();
  const { reflection, journalPrompt, practice, dua, relatedVerseKey, language } = entry;
  const generatedText = [reflection, journalPrompt, practice, dua].filter(Boolean).join('\n\n');

  return (
    <>
      <Section label={t('today.reflection')} testID="reflection">
        <Card style={{ gap: 0, paddingBottom: 6 }}>
          <AppText language={language}>{reflection}</AppText>
          <Row justify="space-between">
            <AiLabel />
            <ReportButton text={generatedText} source="daily" />
          </Row>
        </Card>
      </Section>
      {dailyMinutes >= 10 && journalPrompt && (
        <Section label={t('today.journal')} accessory={<AiLabel />} testID="journal-prompt">
          <JournalPromptCard
            date={entry.date}
            promptText={journalPrompt}
            language={language}
            verseKey={entry.verseKey}
          />
        </Section>
      )}
      {dailyMinutes === 20 && <DuaSection entry={entry} />}
      {dailyMinutes === 20 && practice && (
        <Section label={t('today.practice')} accessory={<AiLabel />}>
          <Card>
            <AppText language={language}>{practice}</AppText>
          </Card>
        </Section>
      )}
      {dailyMinutes === 20 && relatedVerseKey && (
        <Section label={t('today.relatedVerse')} testID="related-verse">
          <VerseCard
            verseKey={relatedVerseKey}
            actions={<PlayButton verseKey={relatedVerseKey} />}
          />
        </Section>
      )}
    </>
  );
}
