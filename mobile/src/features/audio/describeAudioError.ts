import type { TFunction } from 'i18next';

import { describeError } from '@/api/errors';

import { FileWriteError } from './cache/RecitationCache';

/** Returns the translated reason why a verse could not be played or downloaded. */
export function describeAudioError(error: unknown, t: TFunction): string {
  return error instanceof FileWriteError ? t('errors.saveFailed') : describeError(error, t);
}
