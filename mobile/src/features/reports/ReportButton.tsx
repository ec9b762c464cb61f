import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSource } from '@/api/generated';
import { IconButton } from '@/components';
import { useServices } from '@/services';

import { ReportSheet } from './ReportSheet';

export function ReportButton(props: { text: string; source: ReportSource }): ReactElement {
  const { t } = useTranslation();
  const { viewCapture } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  // Undefined until the first press, so that a long thread mounts no sheets.
  const [screenshot, setScreenshot] = useState<Blob | null>();

  async function openSheet(): Promise<void> {
    // The sheet would cover the text, so the capture comes first. A report works without it.
    setScreenshot(await viewCapture.captureScreen().catch(() => null));
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon="flag"
        variant="plain"
        label={t('reports.title')}
        onPress={openSheet}
        testID="report"
      />
      {screenshot !== undefined && (
        <ReportSheet
          {...props}
          isVisible={isOpen}
          screenshot={screenshot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
