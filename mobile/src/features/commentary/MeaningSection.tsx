import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Commentary } from '@/api/generated';
import { AiLabel, AppText, Button, Card, Notice, Section } from '@/components';

import { describeSource } from './describeSource';
import { Paragraphs } from './Paragraphs';

export function MeaningSection({ commentary }: { commentary: Commentary }): ReactElement {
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
            {describeSource(meaningSource, t)}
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
