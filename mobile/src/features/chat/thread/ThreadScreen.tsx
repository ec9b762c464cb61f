import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, IconButton, Screen, ScreenHeader } from '@/components';
import { PlayerBar } from '@/features/audio';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguage } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import { isVerseKey } from '@/quran';
import { useRecord, useRecordsByPrefix } from '@/storage';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { FixedNotice } from './FixedNotice';
import { ThreadIntroduction } from './ThreadIntroduction';
import { ConversationMenu } from '../ConversationMenu';
import { getMessagePrefix } from '../conversations';
import { isInProgress, listExchanges } from '../exchanges';
import { conversationCollection, messageCollection, type Conversation } from '../records';
import { useGuide, useLiveExchange } from '../useGuide';

function ThreadHeader({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const goBack = useGoBack();
  const conversation = useRecord(conversationCollection, conversationId).data;
  const [selected, setSelected] = useState<Conversation>();
  const closeMenu = (): void => setSelected(undefined);

  function leaveThread(): void {
    closeMenu();
    goBack();
  }

  return (
    <>
      <ScreenHeader
        title={conversation === null ? t('chat.newConversation') : (conversation?.title ?? ' ')}
        titleLanguage={inferLanguage(conversation?.title ?? '', code)}
        titleLineCount={1}
        actions={
          conversation && (
            <IconButton
              icon="more-horizontal"
              label={t('chat.options')}
              onPress={() => setSelected(conversation)}
              testID="conversation-options"
            />
          )
        }
      />
      <FixedNotice
        icon="info"
        message={t('chat.authorityNotice')}
        style={{ marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.xs }}
        testID="authority-notice"
      />
      {selected && (
        <ConversationMenu conversation={selected} onClose={closeMenu} onDeleted={leaveThread} />
      )}
    </>
  );
}

export function ThreadScreen(): ReactElement {
  const params = useLocalSearchParams<{ conversationId: string; verseKey?: string }>();
  const { conversationId } = params;
  const { askQuestion, stopAnswer } = useGuide();
  const messages = useRecordsByPrefix(messageCollection, getMessagePrefix(conversationId));
  const live = useLiveExchange(conversationId);
  const exchanges = listExchanges(messages.data ?? [], live);
  const isNew = messages.isSuccess && exchanges.length === 0;
  const seedKey = isNew && isVerseKey(params.verseKey ?? '') ? params.verseKey : undefined;
  // An unsaved conversation gets another id each time, so all of them share one draft.
  const draftId = isNew ? 'new' : conversationId;

  const sendQuestion = (text: string): Promise<boolean> =>
    askQuestion({ conversationId, text, verseKeys: seedKey ? [seedKey] : [] });

  const composer = messages.isSuccess && (
    <Composer
      key={draftId}
      draftId={draftId}
      isAnswering={live !== undefined && isInProgress(live.answer)}
      onSend={sendQuestion}
      onStop={() => stopAnswer(conversationId)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ThreadHeader conversationId={conversationId} />}
      footer={composer}
      testID="thread-screen"
    >
      {messages.isError && <ErrorState error={messages.error} onRetry={messages.refetch} />}
      {isNew && <ThreadIntroduction verseKey={seedKey} onAsk={sendQuestion} />}
      {messages.isSuccess && !isNew && <ExchangeList exchanges={exchanges} />}
      <PlayerBar />
    </Screen>
  );
}
