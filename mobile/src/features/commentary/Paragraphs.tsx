import type { ReactElement } from 'react';

import { AppText } from '@/components';
import { useLanguage } from '@/i18n';
import { formatCitations } from '@/quran';

export function Paragraphs({ text }: { text: string }): ReactElement[] {
  const { code } = useLanguage();
  return text.split(/\n+/).map((paragraph, index) => (
    <AppText key={index} selectable>
      {formatCitations(paragraph, code)}
    </AppText>
  ));
}
