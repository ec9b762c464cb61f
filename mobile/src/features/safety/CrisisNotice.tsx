import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Icon, Row, useAnnouncement } from '@/components';

import { isCrisisText } from './crisis';

/** Appears when `text` speaks of self-harm or danger. The check runs on the phone. */
export function CrisisNotice({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  // Deferred, so that a keystroke is drawn before its text is checked.
  const deferredText = useDeferredValue(text);
  const isCrisis = useMemo(() => isCrisisText(deferredText), [deferredText]);
  useAnnouncement(isCrisis ? t('safety.message') : undefined);
  if (!isCrisis) return null;

  return (
    <Card tone="band" role="alert" testID="crisis-notice">
      <Row>
        <Icon name="heart" size={18} color="flame" />
        <AppText variant="bodyStrong">{t('safety.title')}</AppText>
      </Row>
      <AppText variant="small">{t('safety.message')}</AppText>
    </Card>
  );
}
