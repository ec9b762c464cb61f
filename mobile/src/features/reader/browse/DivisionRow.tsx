import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Icon, Touchable } from '@/components';
import { useLanguage } from '@/i18n';
import {
  formatReference,
  getSurah,
  getSurahNames,
  JUZ_START_KEYS,
  splitVerseKey,
  type VerseKey,
} from '@/quran';
import { createStyles, getQuranFontStyle, spacing } from '@/theme';

import { describeSurah } from '../describeSurah';
import { useOpenReader } from '../useOpenReader';
import { NumberBadge } from './NumberBadge';

const ARABIC_NAME_SIZE = 22;
// At a larger scale, a name such as Al-Mumtahanah breaks in mid-word.
const MAX_FONT_SCALE = 1.5;

interface DivisionRowProps {
  number: number;
  title: string;
  description: string;
  arabicName?: string;
  onPress(): void;
  testID: string;
}

function DivisionRow(props: DivisionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" onPress={props.onPress} style={styles.row} testID={props.testID}>
      <NumberBadge number={props.number} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {props.title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {props.description}
        </AppText>
      </Column>
      {props.arabicName ? (
        <AppText language="ar" allowFontScaling={false} style={styles.arabicName}>
          {props.arabicName}
        </AppText>
      ) : (
        <Icon name="chevron-right" size={18} color="secondaryText" />
      )}
    </Touchable>
  );
}

export function SurahRow({ number, ayah }: { number: number; ayah?: number }): ReactElement {
  const { t } = useTranslation();
  const { code, direction } = useLanguage();
  const openReader = useOpenReader();
  const total = getSurah(number).verseCount;

  return (
    <DivisionRow
      number={number}
      title={getSurahNames(number, code).name}
      description={ayah ? t('verseDetail.position', { ayah, total }) : describeSurah(number, code)}
      // In Arabic and Urdu the title is already the Arabic name.
      arabicName={direction === 'ltr' ? getSurah(number).arabicName : undefined}
      onPress={() => openReader({ surah: number, ayah })}
      testID={`surah-${number}`}
    />
  );
}

export function JuzRow({ number }: { number: number }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const openReader = useOpenReader();
  const startKey = JUZ_START_KEYS[number - 1] as VerseKey;
  const { surah, ayah } = splitVerseKey(startKey);

  return (
    <DivisionRow
      number={number}
      title={t('reader.juz', { number })}
      description={t('reader.startsAt', { reference: formatReference(startKey, code) })}
      onPress={() => openReader({ surah, ayah })}
      testID={`juz-${number}`}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    minHeight: 70,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  arabicName: { ...getQuranFontStyle('scheherazade', ARABIC_NAME_SIZE), flexShrink: 0 },
}));
