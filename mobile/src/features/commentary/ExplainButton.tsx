import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type ControlVariant } from '@/components';
import { useProfile } from '@/features/profile';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { VerseKey } from '@/quran';

import { useSavedLevels } from './savedCommentary';

interface ExplainButtonProps {
  verseKey: VerseKey;
  /** On a hero card the button is compact, and the screen shows its own offline banner. */
  variant?: ControlVariant;
}

export function ExplainButton({ verseKey, variant }: ExplainButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { knowledgeLevel } = useProfile();
  const savedLevels = useSavedLevels(verseKey);
  const level = isOnline || savedLevels.includes(knowledgeLevel) ? knowledgeLevel : savedLevels[0];
  const isOnHero = variant === 'onHero';

  return (
    <>
      {!level && !isOnHero && (
        <Notice icon="wifi-off" message={t('commentary.offline')} testID="commentary-offline" />
      )}
      <Button
        label={t('commentary.explain')}
        icon={isOnHero ? undefined : 'sparkle'}
        variant={variant}
        isCompact={isOnHero}
        isDisabled={!level}
        onPress={() =>
          router.push({ pathname: '/commentary/[verseKey]', params: { verseKey, level } })
        }
        testID="explain"
      />
    </>
  );
}
