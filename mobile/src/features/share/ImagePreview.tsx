import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Column, IconButton, Row } from '@/components';
import { useLanguage } from '@/i18n';
import { formatReference } from '@/quran';
import { radius, SCREEN_MARGIN, shadows } from '@/theme';

import { getScaledHeight } from './image/geometry';
import { VerseImage, type ImageContent } from './image/VerseImage';

// Leaves room for the options under the preview.
const MAX_HEIGHT_FRACTION = 0.5;

interface ImagePreviewProps {
  content: ImageContent;
  onSelectImage(imageIndex: number): void;
}

export function ImagePreview({ content, onSelectImage }: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const window = useWindowDimensions();
  const { draft, images, imageIndex } = content;
  const width = Math.min(
    window.width - SCREEN_MARGIN * 2,
    (window.height * MAX_HEIGHT_FRACTION) / getScaledHeight(draft.aspect, 1),
  );

  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={t('share.preview', { reference: formatReference(draft.verseKey, code) })}
        style={styles.preview}
        testID="share-preview"
      >
        <VerseImage width={width} {...content} />
      </View>
      {images.length > 1 && (
        <Row testID="image-pager">
          <IconButton
            icon="chevron-left"
            label={t('share.previousImage')}
            isDisabled={imageIndex === 0}
            onPress={() => onSelectImage(imageIndex - 1)}
            testID="previous-image"
          />
          <Column gap="none" fill>
            <AppText variant="smallStrong" align="center">
              {t('share.imageNumber', { current: imageIndex + 1, total: images.length })}
            </AppText>
            <AppText variant="caption" color="secondaryText" align="center">
              {t('share.severalImages')}
            </AppText>
          </Column>
          <IconButton
            icon="chevron-right"
            label={t('share.nextImage')}
            isDisabled={imageIndex === images.length - 1}
            onPress={() => onSelectImage(imageIndex + 1)}
            testID="next-image"
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    borderRadius: radius.option,
    overflow: 'hidden',
    boxShadow: shadows.raised,
  },
});
