import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Sheet } from '@/components';

import { QuestionForm } from './QuestionForm';
import type { QuestionId } from './questionIds';
import { getQuestionTexts } from './questionTexts';
import { useAnswerForm } from './useAnswerForm';

interface QuestionSheetProps {
  questionId: QuestionId;
  onClose(): void;
}

export function QuestionSheet({ questionId, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAnswerForm(questionId);
  const { label, effect } = getQuestionTexts(questionId, t);

  // Text over its limit is not stored yet, so closing would lose it. The field shows why.
  function closeWhenValid(): void {
    if (form.isValid) onClose();
  }

  return (
    <Sheet
      isVisible
      title={label}
      onClose={closeWhenValid}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!form.isValid}
          onPress={onClose}
          testID="finish-question"
        />
      }
      testID="question-sheet"
    >
      <AppText variant="small" color="secondaryText">
        {effect}
      </AppText>
      <QuestionForm form={form} />
    </Sheet>
  );
}
