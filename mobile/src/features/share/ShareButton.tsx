import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type ControlVariant } from '@/components';
import { useLanguage } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';

interface ShareButtonProps {
  verseKey: VerseKey;
  variant?: ControlVariant;
}

export function ShareButton({ verseKey, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const reference = formatReference(verseKey, useLanguage().code);

  return (
    <IconButton
      icon="share"
      label={t('share.open', { reference })}
      variant={variant}
      onPress={() => router.push({ pathname: '/share/[verseKey]', params: { verseKey } })}
      testID={`share-${verseKey}`}
    />
  );
}
