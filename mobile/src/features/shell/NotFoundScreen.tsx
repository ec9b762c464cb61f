import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen testID="not-found-screen">
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
