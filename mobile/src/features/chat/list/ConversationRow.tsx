import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconButton, Touchable } from '@/components';
import { useFormatter, useLanguage } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import { spacing } from '@/theme';

import type { Conversation } from '../records';
import { useOpenConversation } from '../useOpenConversation';

interface ConversationRowProps {
  conversation: Conversation;
  onOpenMenu(conversation: Conversation): void;
}

export function ConversationRow({ conversation, onOpenMenu }: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { formatDateTime } = useFormatter();
  const openConversation = useOpenConversation();

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        onPress={() => openConversation(conversation.id)}
        onLongPress={() => onOpenMenu(conversation)}
        style={styles.texts}
        testID="conversation-row"
      >
        <AppText variant="bodyStrong" language={inferLanguage(conversation.title, code)}>
          {conversation.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDateTime(new Date(conversation.updatedAt))}
        </AppText>
      </Touchable>
      <IconButton
        icon="more-horizontal"
        variant="plain"
        label={t('chat.options')}
        onPress={() => onOpenMenu(conversation)}
        testID="conversation-options"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: spacing.sm },
  texts: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingVertical: spacing.md + 2,
    paddingStart: spacing.lg + 2,
  },
});
