import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, ListRow, Notice, Sheet } from '@/components';

import { useShareExport } from './useShareExport';

const FORMAT_BUTTONS = [
  { format: 'txt', icon: 'file-text', variant: 'primary' },
  { format: 'json', icon: 'code', variant: 'secondary' },
] as const;

function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const share = useShareExport();

  // It stays open after sharing: iOS would dismiss the share sheet along with it.
  return (
    <Sheet isVisible title={t('export.title')} onClose={onClose} testID="export-sheet">
      <AppText color="secondaryText">{t('export.message')}</AppText>
      {share.isError && <Notice isError message={t('export.failed')} testID="export-failed" />}
      <Column gap="sm">
        {FORMAT_BUTTONS.map(({ format, icon, variant }) => (
          <Button
            key={format}
            icon={icon}
            variant={variant}
            label={t(`export.formats.${format}`)}
            isDisabled={share.isPending}
            isLoading={share.isPending && share.variables === format}
            onPress={() => share.mutate(format)}
            testID={`export-${format}`}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="share"
        label={t('export.title')}
        onPress={() => setIsOpen(true)}
        testID="open-export"
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
