import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice } from '@/components';
import { ReminderControls } from '@/features/reminders';

import { isChoice, type ChoiceId } from './choices';
import { ChoiceInput } from './inputs/ChoiceInput';
import { ChallengeInput, DailyMinutesInput, HijriOffsetInput } from './inputs/numberInputs';
import { NameInput, WorriesConsentInput, WorriesInput } from './inputs/personalInputs';
import {
  ArabicTextSizeInput,
  TranslationLanguageInput,
  UiLanguageInput,
} from './inputs/readingInputs';
import { PrimaryTopicInput, TopicsInput } from './inputs/topicInputs';
import type { QuestionId } from './questionIds';
import type { AnswerForm } from './useAnswerForm';

const INPUTS: { [Id in Exclude<QuestionId, ChoiceId>]: ComponentType<AnswerForm<Id>> } = {
  uiLanguage: UiLanguageInput,
  translationLanguage: TranslationLanguageInput,
  arabicTextSize: ArabicTextSizeInput,
  name: NameInput,
  topics: TopicsInput,
  primaryTopic: PrimaryTopicInput,
  worries: WorriesInput,
  sharesWorries: WorriesConsentInput,
  dailyMinutes: DailyMinutesInput,
  reminderTime: ReminderControls,
  challengeLength: ChallengeInput,
  hijriOffsetDays: HijriOffsetInput,
};

/** The input of one question, shared by onboarding and Settings. */
export function QuestionForm({ form }: { form: AnswerForm }): ReactElement {
  const { t } = useTranslation();
  // TypeScript cannot correlate questionId with the type of the form's value.
  const Input = (
    isChoice(form.questionId) ? ChoiceInput : INPUTS[form.questionId]
  ) as ComponentType<AnswerForm>;

  return (
    <Column gap="lg">
      {form.hasSaveFailed && <Notice isError message={t('errors.saveFailed')} />}
      <Input {...form} />
    </Column>
  );
}
