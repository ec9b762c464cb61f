import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList, Notice, type IconName } from '@/components';

import type { Answers } from '../answers';
import { CHOICES, type ChoiceId } from '../choices';
import { getChoiceLabel } from '../questionTexts';
import type { AnswerForm } from '../useAnswerForm';
import { VersePreview } from './VersePreview';

const MAX_LIST_LENGTH = 6;
const PREVIEWED_IDS: ChoiceId[] = ['arabicReading', 'quranFont'];
const DIFFICULT_ANSWERS: unknown[] = [
  'illness',
  'grieving',
  'anxious',
  'sad',
  'tired',
  'lonely',
  'distant',
];

export function ChoiceInput({ questionId, value, setValue }: AnswerForm<ChoiceId>): ReactElement {
  const { t } = useTranslation();
  const options = Object.entries<IconName>(CHOICES[questionId]).map(([option, icon]) => ({
    value: option as Answers[ChoiceId],
    label: getChoiceLabel(questionId, option, t),
    icon,
  }));

  return (
    <>
      {PREVIEWED_IDS.includes(questionId) && <VersePreview />}
      <OptionList
        prefersGrid={options.length > MAX_LIST_LENGTH}
        options={options}
        selectedValues={[value]}
        onSelect={setValue}
      />
      {DIFFICULT_ANSWERS.includes(value) && (
        <Notice icon="heart" message={t('questions.difficultAnswerReply')} />
      )}
    </>
  );
}
