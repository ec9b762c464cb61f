import type { Answers } from './answers';

/** A question is named after the field that it sets. */
export type QuestionId = Exclude<
  keyof Answers,
  'showsTransliteration' | 'moodDate' | 'onboardingStep' | 'onboardingDone' | 'createdAt'
>;
