import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, buildStarPath } from '@/components';
import { describeEdition } from '@/features/verse';
import { getTranslator, LANGUAGES, type Language } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';

import type { Template } from '../templates';
import { CREDIT_SIZE, DIVIDER_HEIGHT, REFERENCE_SIZE } from './planImages';

interface ImageCaptionProps {
  verseKey: VerseKey;
  language: Language;
  template: Template;
  hasTranslation: boolean;
  /** 1-based. */
  imageNumber: number;
  imageCount: number;
}

export function ImageCaption({
  verseKey,
  language,
  template,
  ...props
}: ImageCaptionProps): ReactElement {
  const t = getTranslator(language);
  const textProps = { language, align: 'center', allowFontScaling: false } as const;
  const details = [
    props.imageCount > 1 &&
      t('share.imageNumber', { current: props.imageNumber, total: props.imageCount }),
    props.hasTranslation && describeEdition(language, verseKey),
  ].filter(Boolean);

  return (
    <View>
      <View style={{ alignItems: 'center' }}>
        <Svg width={120} height={DIVIDER_HEIGHT}>
          <Path d="M8 5h40M72 5h40" stroke={template.ornamentColor} strokeOpacity={0.7} />
          <Path d={buildStarPath(60, 5, 5)} fill={template.ornamentColor} />
        </Svg>
      </View>
      <AppText
        variant="captionStrong"
        size={REFERENCE_SIZE}
        style={{ color: template.textColor }}
        {...textProps}
      >
        {formatReference(verseKey, language)}
      </AppText>
      {details.length > 0 && (
        <AppText
          variant="caption"
          size={CREDIT_SIZE}
          style={{ color: template.secondaryColor }}
          {...textProps}
        >
          {details.join(LANGUAGES[language].phraseSeparator)}
        </AppText>
      )}
    </View>
  );
}
