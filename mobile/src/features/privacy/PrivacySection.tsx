import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListGroup, ListRow, Notice, Section, ToggleRow } from '@/components';
import { useSessionManager } from '@/features/session';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useServices } from '@/services';

import { loadTrackingConsent, saveTrackingConsent } from './trackingConsent';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { tracking } = useServices();
  const { deviceStore } = useSessionManager();
  // It refetches when the app resumes, which follows a change in the system settings.
  const consent = useQuery({
    queryKey: ['trackingConsent'],
    queryFn: () => loadTrackingConsent(deviceStore, tracking),
  });
  const change = useMutation({
    mutationFn: (isRequested: boolean) => saveTrackingConsent(deviceStore, tracking, isRequested),
    onSuccess: () => consent.refetch(),
    onError: useReportSaveFailure(),
  });
  const wasRefused = change.variables === true && change.data === false;

  return (
    <Section label={t('privacy.section')} testID="privacy-section">
      <ListGroup>
        <ToggleRow
          icon="eye"
          label={t('privacy.tracking.label')}
          description={t('privacy.tracking.description')}
          isOn={consent.data === true}
          onChange={change.mutate}
          testID="tracking-consent"
        />
        <ListRow
          icon="shield"
          label={t('legal.privacy.title')}
          onPress={() => router.push('/privacy')}
          testID="open-privacy"
        />
        <ListRow
          icon="file-text"
          label={t('legal.terms.title')}
          onPress={() => router.push('/terms')}
          testID="open-terms"
        />
      </ListGroup>
      {wasRefused && (
        <Notice
          message={t('privacy.tracking.refused')}
          action={{
            label: t('common.openSystemSettings'),
            onPress: () => void Linking.openSettings(),
          }}
          testID="tracking-refused"
        />
      )}
    </Section>
  );
}
