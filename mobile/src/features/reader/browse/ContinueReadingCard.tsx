import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, HeroCard, Icon, Row, SectionLabel, Touchable } from '@/components';
import { useLanguage } from '@/i18n';
import { getSurah, getSurahNames, splitVerseKey } from '@/quran';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { useReadingPosition } from '../readingPosition';
import { useOpenReader } from '../useOpenReader';

export function ContinueReadingCard(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const styles = useStyles();
  const openReader = useOpenReader();
  const position = useReadingPosition();
  const { surah, ayah } = splitVerseKey(position ?? '1:1');
  const total = getSurah(surah).verseCount;

  return (
    <Touchable role="button" onPress={() => openReader({ surah, ayah })} testID="continue-reading">
      <HeroCard>
        <Row gap="md">
          <Column gap="xs" fill>
            <SectionLabel label={t(position ? 'reader.continueReading' : 'reader.startReading')} />
            <AppText variant="heading" size={22} maxFontSizeMultiplier={1.4}>
              {getSurahNames(surah, code).name}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {t('verseDetail.position', { ayah, total })}
            </AppText>
          </Column>
          <View style={styles.arrow}>
            <Icon name="arrow-right" color="onAccent" />
          </View>
        </Row>
        {position && (
          <View style={styles.progressTrack}>
            <View style={[styles.progressFill, { width: `${(ayah / total) * 100}%` }]} />
          </View>
        )}
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  arrow: {
    width: MIN_TARGET_SIZE + spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  progressTrack: {
    height: 4,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.heroControl,
  },
  progressFill: { borderRadius: radius.round, backgroundColor: colors.accent },
}));
