import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet } from '@/components';
import { spacing } from '@/theme';

import { getScaledHeight, type Aspect } from './image/geometry';

interface SavedImagesSheetProps {
  uris: string[];
  aspect: Aspect;
  onClose(): void;
}

export function SavedImagesSheet({ uris, aspect, onClose }: SavedImagesSheetProps): ReactElement {
  const { t } = useTranslation();
  const width = uris.length === 1 ? 160 : 88;
  const describeImage = (index: number): string =>
    t('share.imageNumber', { current: index + 1, total: uris.length });

  return (
    <Sheet isVisible title={t('share.saved')} onClose={onClose} testID="saved-images">
      <Row wrap justify="center">
        {uris.map((uri, index) => (
          <Image
            key={index}
            source={uri}
            alt={describeImage(index)}
            accessibilityLabel={describeImage(index)}
            // Another template of the same verse is written to the same file.
            cachePolicy="none"
            style={{ width, height: getScaledHeight(aspect, width), borderRadius: spacing.md }}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
