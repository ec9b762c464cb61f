import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useFormatter } from '@/i18n';

import { QUESTION_ICONS } from './questionIcons';
import type { QuestionId } from './questionIds';
import { QuestionSheet } from './QuestionSheet';
import { describeAnswer, getQuestionTexts } from './questionTexts';
import { useAnswers } from './useAnswerForm';

interface AnswerRowsProps {
  questionIds: readonly QuestionId[];
  /** Further rows of the same group. */
  children?: ReactNode;
}

/** A group of rows that show the user's answers and open them for editing. */
export function AnswerRows({ questionIds, children }: AnswerRowsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const answers = useAnswers();
  const [editedId, setEditedId] = useState<QuestionId | null>(null);

  return (
    <>
      <ListGroup>
        {questionIds.map((questionId) => {
          const { text, language } = describeAnswer(questionId, answers, t, formatter);
          return (
            <ListRow
              key={questionId}
              icon={QUESTION_ICONS[questionId]}
              label={getQuestionTexts(questionId, t).label}
              value={text ?? t('questions.unanswered')}
              valueLanguage={language}
              onPress={() => setEditedId(questionId)}
              testID={`answer-${questionId}`}
            />
          );
        })}
        {children}
      </ListGroup>
      {editedId && <QuestionSheet questionId={editedId} onClose={() => setEditedId(null)} />}
    </>
  );
}
