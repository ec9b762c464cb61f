import type { TFunction } from 'i18next';

import { LANGUAGES, type Formatter, type Language } from '@/i18n';
import { getTopicTexts } from '@/quran';

import type { Answers } from './answers';
import { isChoice, type ChoiceId } from './choices';
import type { QuestionId } from './questionIds';

export interface QuestionTexts {
  /** The short name, for a row. */
  label: string;
  title: string;
  /** What the answer changes. */
  effect: string;
}

export function getQuestionTexts(questionId: QuestionId, t: TFunction): QuestionTexts {
  return {
    label: t(`questions.${questionId}.label`),
    title: t(`questions.${questionId}.title`),
    effect: t(`questions.${questionId}.effect`),
  };
}

export function getChoiceLabel(choiceId: ChoiceId, option: string, t: TFunction): string {
  const labels: Record<string, string> = t(`questions.${choiceId}.options`, {
    returnObjects: true,
  });
  return labels[option] ?? option;
}

export function describeHijriOffset(offsetDays: number, t: TFunction): string {
  if (offsetDays === 0) return t('questions.hijriOffsetDays.unchanged');
  const days = t('common.dayCount', { count: Math.abs(offsetDays) });
  return t(
    offsetDays > 0 ? 'questions.hijriOffsetDays.ahead' : 'questions.hijriOffsetDays.behind',
    { days },
  );
}

/** Returns the answer as a row shows it, or null when the question has none. */
export function describeAnswer(
  questionId: QuestionId,
  answers: Answers,
  t: TFunction,
  formatter: Formatter,
): { text: string | null; language?: Language } {
  const { uiLanguage } = answers;
  if (isChoice(questionId)) {
    const option = answers[questionId];
    return { text: option && getChoiceLabel(questionId, option, t) };
  }
  switch (questionId) {
    case 'uiLanguage':
    case 'translationLanguage': {
      const language = answers[questionId] ?? uiLanguage;
      return { text: LANGUAGES[language].nativeName, language };
    }
    case 'name':
      return { text: answers.name || null };
    case 'topics': {
      const names = answers.topics.map((topic) => getTopicTexts(topic, uiLanguage).name);
      return { text: formatter.joinPhrases(names) || t('questions.topics.all') };
    }
    case 'primaryTopic':
      return { text: answers.primaryTopic && getTopicTexts(answers.primaryTopic, uiLanguage).name };
    case 'worries':
      return { text: answers.worries ? t('questions.worries.saved') : null };
    case 'sharesWorries':
      return {
        text: t(
          answers.sharesWorries ? 'questions.sharesWorries.on' : 'questions.sharesWorries.off',
        ),
      };
    case 'arabicTextSize':
      return { text: t(`questions.arabicTextSize.options.${answers.arabicTextSize}`) };
    case 'dailyMinutes':
      return { text: t('questions.dailyMinutes.minutes', { count: answers.dailyMinutes }) };
    case 'reminderTime':
      return { text: answers.reminderTime && formatter.formatTime(answers.reminderTime) };
    case 'challengeLength':
      return {
        text: answers.challengeLength && t('common.dayCount', { count: answers.challengeLength }),
      };
    case 'hijriOffsetDays':
      return { text: describeHijriOffset(answers.hijriOffsetDays, t) };
  }
}
