import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, ScreenHeader, Section } from '@/components';
import { AccountSection } from '@/features/account';
import { AudioSection } from '@/features/audio';
import { SubscriptionSection } from '@/features/billing';
import { ExportRow } from '@/features/export';
import { PrivacySection } from '@/features/privacy';
import { AnswerRows } from '@/features/questions';
import { ReminderControls } from '@/features/reminders';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />} testID="settings-screen">
      <SubscriptionSection />
      <Section label={t('settings.dailyVerse')}>
        <AnswerRows questionIds={['topics', 'dailyMinutes', 'knowledgeLevel']}>
          <ListRow
            icon="sliders"
            label={t('settings.personalization')}
            description={t('settings.personalizationDetail')}
            onPress={() => router.push('/settings/personalization')}
            testID="open-personalization"
          />
        </AnswerRows>
      </Section>
      <Section label={t('questions.reminderTime.label')}>
        <ReminderControls />
      </Section>
      <Section label={t('settings.display')}>
        <AnswerRows questionIds={['uiLanguage', 'appearance', 'hijriOffsetDays']} />
      </Section>
      <Section label={t('onboarding.chapters.reading')}>
        <AnswerRows
          questionIds={['translationLanguage', 'arabicReading', 'quranFont', 'arabicTextSize']}
        />
      </Section>
      <AudioSection />
      <PrivacySection />
      <Section label={t('common.appName')}>
        <ListGroup>
          <ExportRow />
          <ListRow
            icon="info"
            label={t('about.title')}
            onPress={() => router.push('/settings/about')}
            testID="open-about"
          />
        </ListGroup>
      </Section>
      <AccountSection />
    </Screen>
  );
}
