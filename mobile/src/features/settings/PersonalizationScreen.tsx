import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Screen, ScreenHeader, Section } from '@/components';
import { AnswerRows } from '@/features/questions';

export function PersonalizationScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.personalization')} />}
      testID="personalization-screen"
    >
      <Section label={t('onboarding.chapters.welcome')}>
        <AnswerRows questionIds={['name', 'intention', 'relationshipLevel', 'primaryTopic']} />
      </Section>
      <Section label={t('onboarding.chapters.life')}>
        <AnswerRows
          questionIds={['lifeSituation', 'mood', 'quality', 'worries', 'sharesWorries']}
        />
      </Section>
      <Section label={t('onboarding.chapters.rhythm')}>
        <AnswerRows
          questionIds={['journalStyle', 'verseLength', 'obstacle', 'readingMode', 'bestTime']}
        >
          <ListRow
            icon="trending-up"
            label={t('questions.challengeLength.label')}
            onPress={() => router.dismissTo('/library?segment=challenges')}
          />
        </AnswerRows>
      </Section>
    </Screen>
  );
}
