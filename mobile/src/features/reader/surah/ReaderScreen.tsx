import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, IconButton, Row, Screen, ScreenHeader, Touchable } from '@/components';
import { PlayerBar } from '@/features/audio';
import { VerseNotFoundScreen } from '@/features/verse';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';
import {
  getJuzNumber,
  getSurah,
  getSurahNames,
  isVerseKey,
  splitVerseKey,
  type VerseKey,
} from '@/quran';
import { createStyles, MIN_TARGET_SIZE, SCREEN_MARGIN, spacing } from '@/theme';

import { describeSurah } from '../describeSurah';
import { useSaveReadingPosition } from '../readingPosition';
import { JumpSheet } from './JumpSheet';
import { TextSettingsSheet } from './TextSettingsSheet';
import { VerseList } from './VerseList';

function PositionBar(props: { verseKey: VerseKey; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { surah, ayah } = splitVerseKey(props.verseKey);

  return (
    <Row justify="space-between" style={styles.positionBar}>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {t('reader.juz', { number: getJuzNumber(props.verseKey) })}
      </AppText>
      <Touchable
        role="button"
        accessibilityHint={t('reader.goToVerse')}
        onPress={props.onPress}
        style={styles.jumpButton}
        testID="jump-to-verse"
      >
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {t('verseDetail.position', { ayah, total: getSurah(surah).verseCount })}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Row>
  );
}

function Reader({ initialVerseKey }: { initialVerseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const saveReadingPosition = useSaveReadingPosition();
  const reportSaveFailure = useReportSaveFailure();
  const { surah, ayah } = splitVerseKey(initialVerseKey);
  const [topAyah, setTopAyah] = useState(ayah);
  const [jump, setJump] = useState({ id: 0, ayah });
  const [openSheet, setOpenSheet] = useState<'jump' | 'text' | null>(null);

  function handleTopAyahChange(newAyah: number): void {
    setTopAyah(newAyah);
    saveReadingPosition(`${surah}:${newAyah}`).catch(reportSaveFailure);
  }

  const header = (
    <ScreenHeader
      title={getSurahNames(surah, code).name}
      subtitle={describeSurah(surah, code)}
      actions={
        <IconButton
          icon="type"
          label={t('reader.textSettings')}
          onPress={() => setOpenSheet('text')}
          testID="open-text-settings"
        />
      }
    />
  );

  return (
    <Screen isScrollable={false} header={header} testID="reader-screen">
      <PositionBar verseKey={`${surah}:${topAyah}`} onPress={() => setOpenSheet('jump')} />
      {/* A jump opens a new list at its verse, since scrolling there would measure many rows. */}
      <VerseList
        key={jump.id}
        surahNumber={surah}
        initialAyah={jump.ayah}
        onTopAyahChange={handleTopAyahChange}
      />
      <PlayerBar />
      {openSheet === 'text' && <TextSettingsSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'jump' && (
        <JumpSheet
          verseCount={getSurah(surah).verseCount}
          onJump={(newAyah) => setJump({ id: jump.id + 1, ayah: newAyah })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

export function ReaderScreen(): ReactElement {
  const { surahNumber, ayah = '1' } = useLocalSearchParams<{
    surahNumber: string;
    ayah?: string;
  }>();
  const verseKey = `${surahNumber}:${ayah}`;
  if (!isVerseKey(verseKey)) return <VerseNotFoundScreen />;
  return <Reader key={verseKey} initialVerseKey={verseKey} />;
}

const useStyles = createStyles((colors) => ({
  positionBar: {
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  jumpButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
  },
}));
