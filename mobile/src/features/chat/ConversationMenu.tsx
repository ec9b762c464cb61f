import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, ListGroup, ListRow, Notice, Sheet } from '@/components';
import { useLanguage } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import { useRecordStore } from '@/storage';

import { deleteConversation } from './conversations';
import type { Conversation } from './records';
import { RenameForm } from './RenameForm';
import { useGuide } from './useGuide';

interface ConversationMenuProps {
  conversation: Conversation;
  onClose(): void;
  onDeleted(): void;
}

/** All steps share one sheet, because iOS cannot present a modal while another is closing. */
export function ConversationMenu(props: ConversationMenuProps): ReactElement {
  const { conversation, onClose } = props;
  const { t } = useTranslation();
  const { code } = useLanguage();
  const store = useRecordStore();
  const { stopAnswer } = useGuide();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const deletion = useMutation({
    async mutationFn() {
      await deleteConversation(store, conversation.id);
      stopAnswer(conversation.id);
    },
    onSuccess: props.onDeleted,
  });

  return (
    <Sheet isVisible title={t(`chat.${step}`)} onClose={onClose} testID="conversation-menu">
      {step === 'options' && (
        <ListGroup>
          <ListRow
            icon="edit-2"
            label={t('chat.rename')}
            onPress={() => setStep('rename')}
            testID="rename-conversation"
          />
          <ListRow
            isDestructive
            icon="trash-2"
            label={t('chat.delete')}
            onPress={() => setStep('delete')}
            testID="delete-conversation"
          />
        </ListGroup>
      )}
      {step === 'rename' && <RenameForm conversation={conversation} onSaved={onClose} />}
      {step === 'delete' && (
        <>
          <Card tone="band">
            <AppText variant="bodyStrong" language={inferLanguage(conversation.title, code)}>
              {conversation.title}
            </AppText>
          </Card>
          <AppText color="secondaryText">{t('chat.deleteWarning')}</AppText>
          {deletion.isError && <Notice isError message={t('errors.unknown')} />}
          <Column gap="sm">
            <Button
              variant="danger"
              label={t('common.delete')}
              isLoading={deletion.isPending}
              onPress={() => deletion.mutate()}
              testID="confirm"
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
              testID="cancel"
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}
