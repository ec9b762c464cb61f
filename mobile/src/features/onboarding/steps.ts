import type { QuestionId } from '@/features/questions';

export type Chapter = 'welcome' | 'reading' | 'interests' | 'life' | 'rhythm';

export interface Step {
  questionId: QuestionId;
  chapter: Chapter;
  isRequired?: boolean;
}

/** Steps 1 to 23. Step 24 is the summary. */
export const QUESTION_STEPS: Step[] = [
  { chapter: 'welcome', questionId: 'intention', isRequired: true },
  { chapter: 'welcome', questionId: 'relationshipLevel', isRequired: true },
  { chapter: 'welcome', questionId: 'name' },
  { chapter: 'reading', questionId: 'knowledgeLevel' },
  { chapter: 'reading', questionId: 'arabicReading' },
  { chapter: 'reading', questionId: 'translationLanguage' },
  { chapter: 'reading', questionId: 'arabicTextSize' },
  { chapter: 'interests', questionId: 'topics' },
  { chapter: 'interests', questionId: 'primaryTopic' },
  { chapter: 'life', questionId: 'lifeSituation' },
  { chapter: 'life', questionId: 'mood' },
  { chapter: 'life', questionId: 'quality' },
  { chapter: 'life', questionId: 'worries' },
  { chapter: 'life', questionId: 'sharesWorries' },
  { chapter: 'rhythm', questionId: 'journalStyle' },
  { chapter: 'rhythm', questionId: 'verseLength' },
  { chapter: 'rhythm', questionId: 'dailyMinutes' },
  { chapter: 'rhythm', questionId: 'obstacle' },
  { chapter: 'rhythm', questionId: 'readingMode' },
  { chapter: 'rhythm', questionId: 'bestTime' },
  { chapter: 'rhythm', questionId: 'reminderTime' },
  { chapter: 'rhythm', questionId: 'challengeLength' },
  { chapter: 'rhythm', questionId: 'appearance' },
];
