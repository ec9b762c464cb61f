import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRecordActivity, useRecordSignal } from '@/features/activity';
import { countCharacters } from '@/lib/countCharacters';
import { useServices } from '@/services';
import { useRecordStore } from '@/storage';

import { draftCollection, MAX_BODY_LENGTH } from '../entry';
import { saveDraftAsEntry, type EditorContent } from './drafts';

const formSchema = z.object({
  body: z
    .string()
    .trim()
    .min(1)
    .refine((body) => countCharacters(body) <= MAX_BODY_LENGTH),
});

interface EntryForm {
  body: string;
  /** Shows `body` at once and stores it as the draft, whatever its length. */
  setBody(body: string): void;
  saveEntry(): void;
  hasChanges: boolean;
  isTooLong: boolean;
  isValid: boolean;
  isSaving: boolean;
  isSaved: boolean;
  hasSaveFailed: boolean;
  /** True while the text on screen is stored nowhere. */
  hasDraftFailed: boolean;
}

export function useEntryForm({ entry, draft }: EditorContent): EntryForm {
  const store = useRecordStore();
  const { clock } = useServices();
  const recordActivity = useRecordActivity();
  const recordSignal = useRecordSignal();
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const form = useForm({
    defaultValues: { body: draft.body },
    mode: 'onChange',
    resolver: zodResolver(formSchema),
  });
  const { field } = useController({ control: form.control, name: 'body' });
  const savedBody = entry?.body ?? '';

  const save = useMutation({
    async mutationFn(body: string) {
      await saveDraftAsEntry(store, { ...draft, body }, clock.getNow());
      await recordActivity('journal');
      if (draft.verseKey) await recordSignal({ verseKey: draft.verseKey, signalType: 'journal' });
    },
  });

  // Not debounced: a force-quit runs no cleanup, so a pending write would be lost.
  function setBody(body: string): void {
    field.onChange(body);
    const write =
      body === savedBody
        ? store.deleteRecord(draftCollection, draft.id)
        : store.putRecord(draftCollection, draft.id, { ...draft, body });
    write.then(
      () => setHasDraftFailed(false),
      () => setHasDraftFailed(true),
    );
  }

  return {
    body: field.value,
    setBody,
    saveEntry: form.handleSubmit(({ body }) => save.mutate(body)),
    hasChanges: field.value !== savedBody,
    isTooLong: countCharacters(field.value) > MAX_BODY_LENGTH,
    isValid: form.formState.isValid,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    hasSaveFailed: save.isError,
    hasDraftFailed,
  };
}
