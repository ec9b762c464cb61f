import type { TFunction } from 'i18next';

import type { CommentarySource } from '@/api/generated';

const TAFSIR_NAMES: Record<string, 'muyassar' | 'jalalayn' | 'muntakhab' | undefined> = {
  'ar/muyassar': 'muyassar',
  'ar/jalalayn': 'jalalayn',
  'id/jalalayn': 'jalalayn',
  'id/muntakhab': 'muntakhab',
};

/** Names a tafsir by its title, and any other edition by its author. */
export function describeSource({ id, kind, author }: CommentarySource, t: TFunction): string {
  const name = TAFSIR_NAMES[id];
  if (name) return t(`commentary.tafsirs.${name}`);
  return kind === 'tafsir' ? author : t('verse.translationCredit', { translator: author });
}
