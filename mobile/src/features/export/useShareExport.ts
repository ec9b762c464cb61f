import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useFormatter, useLanguage } from '@/i18n';
import { toLocalDate } from '@/lib/localDate';
import { useServices } from '@/services';
import { useRecordStore } from '@/storage';

import { loadExportData } from './exportData';
import { formatAsText } from './formatAsText';

const MIME_TYPES = { txt: 'text/plain', json: 'application/json' } as const;

export type ExportFormat = keyof typeof MIME_TYPES;

export function useShareExport(): UseMutationResult<void, Error, ExportFormat> {
  const store = useRecordStore();
  const { clock, fileSharing } = useServices();
  const { code } = useLanguage();
  const formatter = useFormatter();

  return useMutation({
    async mutationFn(format) {
      const now = clock.getNow();
      const data = await loadExportData(store, now);
      await fileSharing.shareTextFile({
        fileName: `manhal-${toLocalDate(now)}.${format}`,
        mimeType: MIME_TYPES[format],
        text:
          format === 'json' ? JSON.stringify(data, null, 2) : formatAsText(data, code, formatter),
      });
    },
  });
}
