import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Card,
  Column,
  ErrorState,
  IconButton,
  Notice,
  PageHeader,
  Screen,
  SectionLabel,
  SkeletonLines,
} from '@/components';
import { useProfile } from '@/features/profile';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecords } from '@/storage';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ConversationRow } from './ConversationRow';
import { GuideWelcome } from './GuideWelcome';
import { ConversationMenu } from '../ConversationMenu';
import { conversationCollection, type Conversation } from '../records';
import { selectStarterQuestions } from '../starterQuestions';
import { SuggestedQuestions } from '../SuggestedQuestions';
import { useGuide } from '../useGuide';
import { useOpenConversation } from '../useOpenConversation';

function ListIntroduction({ conversationCount }: { conversationCount: number }): ReactElement {
  const { t } = useTranslation();
  const { topics, uiLanguage } = useProfile();
  const isOnline = useIsOnline();
  const { askQuestion } = useGuide();
  const openConversation = useOpenConversation();
  const questions = selectStarterQuestions(topics, uiLanguage, conversationCount);

  async function startWithQuestion(text: string): Promise<void> {
    const conversationId = randomUUID();
    if (await askQuestion({ conversationId, text })) openConversation(conversationId);
  }

  return (
    <Column gap="xxl">
      {!isOnline && <Notice icon="wifi-off" message={t('chat.offline')} testID="chat-offline" />}
      {conversationCount === 0 && <GuideWelcome onStart={() => openConversation(randomUUID())} />}
      {isOnline && (
        <SuggestedQuestions
          // One suggestion keeps the conversations on the first screen.
          questions={conversationCount === 0 ? questions : questions.slice(0, 1)}
          onAsk={startWithQuestion}
        />
      )}
      {conversationCount > 0 && <SectionLabel label={t('chat.conversations')} />}
    </Column>
  );
}

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();
  const { data, error, refetch } = useRecords(conversationCollection);
  const [selected, setSelected] = useState<Conversation>();
  const closeMenu = (): void => setSelected(undefined);
  const conversations = [...(data ?? [])].sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  );
  const newButton = (
    <IconButton
      icon="plus"
      variant={conversations.length > 0 ? 'primary' : 'secondary'}
      label={t('chat.newConversation')}
      onPress={() => openConversation(randomUUID())}
      testID="new-conversation"
    />
  );
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Card>
      <SkeletonLines />
    </Card>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<PageHeader title={t('tabs.chat')} actions={newButton} />}
      testID="conversation-list-screen"
    >
      <FlatList
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConversationRow conversation={item} onOpenMenu={setSelected} />}
        ListHeaderComponent={
          data ? <ListIntroduction conversationCount={data.length} /> : placeholder
        }
        contentContainerStyle={styles.content}
      />
      {selected && (
        <ConversationMenu conversation={selected} onClose={closeMenu} onDeleted={closeMenu} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
});
