import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm, type Resolver } from 'react-hook-form';

import { useProfile, useSaveWorries, useUpdateProfile, useWorries } from '@/features/profile';
import { useToday } from '@/hooks/useToday';

import { answersSchema, deriveChanges, type Answers } from './answers';
import type { QuestionId } from './questionIds';

export interface AnswerForm<Id extends QuestionId = QuestionId> {
  questionId: Id;
  value: Answers[Id];
  /** Shows `value` at once, and stores it when it is valid. */
  setValue(value: Answers[Id]): void;
  /** Restores the answer that the question had when it opened. */
  revertValue(): Promise<void>;
  isValid: boolean;
  hasSaveFailed: boolean;
}

export function useAnswers(): Answers {
  return { ...useProfile(), ...useWorries() };
}

/** The form of one question. Mount it anew, by key, for another question. */
export function useAnswerForm(questionId: QuestionId): AnswerForm {
  const [initialAnswers] = useState(useAnswers());
  const updateProfile = useUpdateProfile();
  const saveWorries = useSaveWorries();
  const today = useToday();
  const form = useForm<Answers>({
    defaultValues: initialAnswers,
    mode: 'onChange',
    resolver: zodResolver(answersSchema) as Resolver<Answers>,
  });
  const { field, fieldState } = useController({ control: form.control, name: questionId });

  const save = useMutation({
    mutationFn: ({ worries, sharesWorries, ...profile }: Partial<Answers>) =>
      questionId === 'worries' || questionId === 'sharesWorries'
        ? saveWorries({
            worries: worries ?? initialAnswers.worries,
            sharesWorries: sharesWorries ?? initialAnswers.sharesWorries,
          })
        : updateProfile(profile),
  });

  return {
    questionId,
    value: field.value,
    setValue(value) {
      field.onChange(value);
      void form.handleSubmit((answers) => save.mutate(deriveChanges(questionId, answers, today)))();
    },
    revertValue: () => save.mutateAsync(deriveChanges(questionId, initialAnswers, today)),
    isValid: !fieldState.invalid,
    hasSaveFailed: save.isError,
  };
}
