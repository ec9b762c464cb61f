import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BrandMark,
  Button,
  Card,
  Column,
  HeroCard,
  Screen,
  ScreenHeader,
  Section,
} from '@/components';
import { describeEdition } from '@/features/verse';
import { LANGUAGE_CODES, LANGUAGES, useLanguage } from '@/i18n';

const TANZIL_HOST = 'tanzil.net';

function Paragraphs({ texts }: { texts: string[] }): ReactElement[] {
  return texts.map((text) => (
    <AppText key={text} size={15}>
      {text}
    </AppText>
  ));
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />} testID="about-screen">
      <HeroCard style={{ alignItems: 'center' }}>
        <BrandMark />
        <AppText variant="heading" align="center">
          {t('common.appName')}
        </AppText>
        <AppText size={15} align="center">
          {t('about.meaning')}
        </AppText>
        {version && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('about.version', { version })}
          </AppText>
        )}
      </HeroCard>
      <Section label={t('about.quranText')}>
        <Card>
          <Paragraphs texts={[t('about.quranTextCredit'), t('about.recitationCredit')]} />
          <Button
            isCompact
            variant="secondary"
            icon="external-link"
            label={TANZIL_HOST}
            onPress={() => void openURL(`https://${TANZIL_HOST}`)}
          />
        </Card>
      </Section>
      <Section label={t('about.aiContent')}>
        <Card>
          <Paragraphs texts={[t('about.aiMethod'), t('about.aiLimits')]} />
        </Card>
      </Section>
      <Section label={t('about.translations')}>
        <Card>
          {LANGUAGE_CODES.map((code) => (
            <Column key={code} gap="none" align="flex-start">
              <AppText variant="smallStrong" language={code}>
                {LANGUAGES[code].nativeName}
              </AppText>
              <AppText
                variant="small"
                color="secondaryText"
                language={code}
                align={LANGUAGES[code].direction === direction ? 'start' : 'end'}
              >
                {describeEdition(code)}
              </AppText>
            </Column>
          ))}
          <Paragraphs texts={[t('about.translationRights')]} />
        </Card>
      </Section>
      <Section label={t('about.licences')}>
        <Card>
          <Paragraphs texts={[t('about.fontLicences'), t('about.softwareLicences')]} />
        </Card>
      </Section>
    </Screen>
  );
}
