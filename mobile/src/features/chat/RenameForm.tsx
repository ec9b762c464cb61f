import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '@/components';
import { useLanguage } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { inferLanguage } from '@/lib/inferLanguage';
import { useRecordStore } from '@/storage';

import { conversationCollection, MAX_TITLE_LENGTH, type Conversation } from './records';

interface RenameFormProps {
  conversation: Conversation;
  onSaved(): void;
}

export function RenameForm({ conversation, onSaved }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const store = useRecordStore();
  const [text, setText] = useState(conversation.title);
  const title = text.trim();
  const isValid = title !== '' && countCharacters(text) <= MAX_TITLE_LENGTH;
  const renaming = useMutation({
    mutationFn: () =>
      store.updateRecord(conversationCollection, conversation.id, (current) => ({
        ...(current ?? conversation),
        title,
      })),
    onSuccess: onSaved,
  });

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('chat.conversationTitle')}
        placeholder={t('chat.conversationTitle')}
        language={inferLanguage(text, code)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isValid && renaming.mutate()}
        characterLimit={MAX_TITLE_LENGTH}
        error={renaming.isError ? t('errors.saveFailed') : undefined}
        testID="conversation-title"
      />
      <Button
        label={t('common.save')}
        isDisabled={!isValid}
        onPress={() => renaming.mutate()}
        testID="save-title"
      />
    </>
  );
}
