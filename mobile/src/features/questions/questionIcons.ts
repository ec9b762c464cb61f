import type { IconName } from '@/components';

import type { QuestionId } from './questionIds';

export const QUESTION_ICONS: Record<QuestionId, IconName> = {
  uiLanguage: 'globe',
  intention: 'compass',
  relationshipLevel: 'heart',
  name: 'user',
  knowledgeLevel: 'award',
  arabicReading: 'book-open',
  translationLanguage: 'message-square',
  arabicTextSize: 'type',
  quranFont: 'feather',
  topics: 'grid',
  primaryTopic: 'star',
  lifeSituation: 'home',
  mood: 'cloud',
  quality: 'target',
  worries: 'umbrella',
  sharesWorries: 'lock',
  journalStyle: 'edit-3',
  verseLength: 'align-justify',
  dailyMinutes: 'clock',
  obstacle: 'wind',
  readingMode: 'headphones',
  bestTime: 'sunrise',
  reminderTime: 'bell',
  challengeLength: 'trending-up',
  appearance: 'sun',
  hijriOffsetDays: 'moon',
};
