import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, ListRow, Section } from '@/components';
import { useSession } from '@/features/session';

import { AppleSignInButton } from './AppleSignInButton';
import { BenefitList } from './BenefitList';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRow } from './SyncStatusRow';
import { useIsAppleAvailable } from './useIsAppleAvailable';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { authProvider } = useSession();
  const isGuest = authProvider === 'guest';
  const isAppleAvailable = useIsAppleAvailable();

  return (
    <Section label={t('account.section')} testID="account-section">
      {isGuest && isAppleAvailable && (
        <Card>
          <BenefitList benefits={['devices']} />
          <AppleSignInButton />
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon="user"
          label={t(`account.identity.${authProvider}`)}
          description={isGuest ? t('account.benefits.onPhone.text') : undefined}
        />
        {!isGuest && <SyncStatusRow />}
        {!isGuest && <SignOutRow />}
        <DeleteAccountRow />
      </ListGroup>
    </Section>
  );
}
