import type { IconName } from '@/components';

import type { Answers } from './answers';
import type { QuestionId } from './questionIds';

type ChoiceIcons = { [Id in QuestionId]?: Record<NonNullable<Answers[Id]> & string, IconName> };

/** The questions with one answer from a fixed list: each option in display order, with its icon. */
export const CHOICES = {
  intention: {
    closeness: 'heart',
    peace: 'feather',
    understanding: 'book-open',
    habit: 'repeat',
    guidance: 'compass',
    healing: 'sunrise',
  },
  relationshipLevel: {
    new: 'star',
    returning: 'rotate-ccw',
    occasional: 'coffee',
    regular: 'calendar',
  },
  knowledgeLevel: { beginner: 'book', intermediate: 'book-open', advanced: 'award' },
  arabicReading: { fluent: 'book-open', learning: 'edit-3', none: 'globe' },
  lifeSituation: {
    studying: 'book',
    working: 'briefcase',
    seekingWork: 'search',
    married: 'heart',
    parenting: 'users',
    caregiving: 'life-buoy',
    illness: 'activity',
    grieving: 'cloud-rain',
    newMuslim: 'moon',
    transition: 'shuffle',
    retired: 'sunset',
  },
  mood: {
    grateful: 'sun',
    calm: 'feather',
    hopeful: 'sunrise',
    anxious: 'wind',
    sad: 'cloud-rain',
    tired: 'battery',
    lonely: 'user',
    distant: 'cloud',
  },
  quality: {
    patience: 'anchor',
    gratitude: 'sun',
    humility: 'feather',
    honesty: 'check-circle',
    kindness: 'heart',
    discipline: 'target',
    contentment: 'coffee',
    courage: 'shield',
  },
  journalStyle: { reflective: 'moon', grateful: 'sun', practical: 'check-square' },
  verseLength: { short: 'minus', long: 'align-justify', any: 'shuffle' },
  obstacle: {
    time: 'clock',
    forgetting: 'bell-off',
    motivation: 'battery',
    understanding: 'help-circle',
  },
  readingMode: { read: 'book-open', listen: 'headphones', both: 'layers' },
  bestTime: {
    dawn: 'sunrise',
    morning: 'coffee',
    afternoon: 'sun',
    evening: 'sunset',
    night: 'moon',
  },
  appearance: { system: 'smartphone', light: 'sun', dark: 'moon' },
  quranFont: { scheherazade: 'feather', amiri: 'book-open', naskh: 'type' },
} as const satisfies ChoiceIcons;

export type ChoiceId = keyof typeof CHOICES;

export function isChoice(questionId: QuestionId): questionId is ChoiceId {
  return questionId in CHOICES;
}
