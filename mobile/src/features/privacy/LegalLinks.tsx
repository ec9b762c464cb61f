import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton, Row } from '@/components';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Row wrap gap="none" justify="center" style={{ flexShrink: 1 }}>
      {(['terms', 'privacy'] as const).map((page) => (
        <LinkButton
          key={page}
          label={t(`legal.${page}.title`)}
          onPress={() => router.push(`/${page}`)}
          testID={`open-${page}`}
        />
      ))}
    </Row>
  );
}
