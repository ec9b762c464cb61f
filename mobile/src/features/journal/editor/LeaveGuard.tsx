import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components';

/** While `isEnabled`, asks before any navigation that removes the screen, gestures included. */
export function LeaveGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={t('journal.leave.title')}
      message={t('journal.leave.message')}
      confirmLabel={t('journal.leave.action')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
