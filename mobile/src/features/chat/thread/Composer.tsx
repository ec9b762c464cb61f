import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, Notice, TextField } from '@/components';
import { QuotaHint } from '@/features/billing';
import { CrisisNotice } from '@/features/safety';
import { useIsOnline } from '@/hooks/useIsOnline';
import { countCharacters } from '@/lib/countCharacters';
import { spacing } from '@/theme';

import { useDraft } from './useDraft';
import { MAX_MESSAGE_LENGTH } from '../records';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  draftId: string;
  isAnswering: boolean;
  /** Resolves with whether the question was saved. */
  onSend(text: string): Promise<boolean>;
  onStop(): void;
}

export function Composer({ draftId, isAnswering, onSend, onStop }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useDraft(draftId);
  const [contentHeight, setContentHeight] = useState(0);
  const isValid = draft.trim() !== '' && countCharacters(draft) <= MAX_MESSAGE_LENGTH;
  const sending = useMutation({
    async mutationFn() {
      if (!(await onSend(draft.trim()))) return;
      setDraft('');
      Keyboard.dismiss();
    },
  });
  const button = isAnswering ? (
    <IconButton
      icon="square"
      variant="primary"
      label={t('chat.stop')}
      onPress={onStop}
      testID="stop"
    />
  ) : (
    <IconButton
      icon="arrow-up"
      variant="primary"
      label={t('chat.send')}
      isDisabled={!isValid || !isOnline || sending.isPending}
      onPress={() => sending.mutate()}
      testID="send"
    />
  );

  return (
    <>
      {!isOnline && <CrisisNotice text={draft} />}
      {isOnline ? (
        <QuotaHint />
      ) : (
        <Notice icon="wifi-off" message={t('chat.offline')} testID="chat-offline" />
      )}
      <TextField
        multiline
        label={t('chat.placeholder')}
        placeholder={t('chat.placeholder')}
        value={draft}
        onChangeText={setDraft}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        characterLimit={draft ? MAX_MESSAGE_LENGTH : undefined}
        accessory={<View style={styles.button}>{button}</View>}
        style={{
          minHeight: draft ? Math.min(contentHeight, MAX_INPUT_HEIGHT) : 0,
          maxHeight: MAX_INPUT_HEIGHT,
        }}
        {...(draft === '' && { numberOfLines: 1 })}
        testID="message-input"
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: spacing.xs, marginEnd: spacing.xs - spacing.lg },
});
