import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Commentary } from '@/api/generated';
import { AiLabel, AppText, Button, Card, Notice, Section } from '@/components';
import { describeEdition } from '@/features/verse';
import type { VerseKey } from '@/quran';

import { describeSource } from './describeSource';
import { Paragraphs } from './Paragraphs';

interface MeaningSectionProps {
  verseKey: VerseKey;
  commentary: Commentary;
}

export function MeaningSection({ verseKey, commentary }: MeaningSectionProps): ReactElement {
  const { t } = useTranslation();
  const [showsEnglishNote, setShowsEnglishNote] = useState(false);
  const { meaning, meaningSource, scope, englishNote } = commentary;

  return (
    <Section
      label={t('commentary.meaning')}
      accessory={!meaningSource && <AiLabel />}
      testID="commentary-meaning"
    >
      {scope === 'passage' && (
        <Notice message={t('commentary.passageOnly')} testID="passage-only" />
      )}
      <Card>
        <Paragraphs text={meaning} />
        {meaningSource && (
          <AppText variant="caption" color="secondaryText">
            {/* Al-Muyassar can explain several verses at once, and its credit then names them. */}
            {meaningSource.id === 'ar/muyassar'
              ? describeEdition('ar', verseKey)
              : describeSource(meaningSource, t)}
          </AppText>
        )}
      </Card>
      {englishNote &&
        (showsEnglishNote ? (
          <Card testID="english-note">
            <AppText language="en">{englishNote}</AppText>
          </Card>
        ) : (
          <Button
            variant="secondary"
            isCompact
            icon="globe"
            label={t('commentary.showEnglishNote')}
            onPress={() => setShowsEnglishNote(true)}
            testID="show-english-note"
          />
        ))}
    </Section>
  );
}
