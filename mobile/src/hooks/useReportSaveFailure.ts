import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components';

/** Returns the rejection handler of a local write that has no error state of its own. */
export function useReportSaveFailure(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => showToast({ message: t('errors.saveFailed') });
}
