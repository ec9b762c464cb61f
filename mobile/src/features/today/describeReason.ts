import type { TFunction } from 'i18next';

import type { Language } from '@/i18n';
import { getTopicTexts } from '@/quran';

import type { Entry } from './entries';

/** Names the answer or action that led to the verse. */
export function describeReason(
  reason: Entry['selectionReason'],
  language: Language,
  t: TFunction,
): string {
  const topic = getTopicTexts(reason.topic, language).name;
  const answer =
    (reason.lifeSituation && t(`questions.lifeSituation.options.${reason.lifeSituation}`)) ??
    (reason.mood && t(`questions.mood.options.${reason.mood}`)) ??
    (reason.intention && t(`questions.intention.options.${reason.intention}`));
  return t(`today.reason.kinds.${reason.kind}`, { topic, answer: answer ?? topic });
}
