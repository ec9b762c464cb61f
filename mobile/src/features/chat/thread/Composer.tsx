import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, TextField } from '@/components';
import { QuotaHint } from '@/features/billing';
import { CrisisNotice } from '@/features/safety';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { inferLanguage } from '@/lib/inferLanguage';
import { spacing } from '@/theme';

import { FixedNotice } from './FixedNotice';
import { useDraft } from './useDraft';
import { MAX_MESSAGE_LENGTH } from '../records';

const MAX_INPUT_HEIGHT = 132;
// Leaves room for the field and the keyboard at any font scale.
const MAX_NOTICE_HEIGHT_RATIO = 0.35;
const MIN_LENGTH_FOR_COUNTER = MAX_MESSAGE_LENGTH * 0.8;

interface ComposerProps {
  draftId: string;
  isAnswering: boolean;
  /** Resolves with whether the question was saved. */
  onSend(text: string): Promise<boolean>;
  onStop(): void;
}

export function Composer({ draftId, isAnswering, onSend, onStop }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const windowHeight = useWindowDimensions().height;
  const isOnline = useIsOnline();
  const [draft, setDraft] = useDraft(draftId);
  const [contentHeight, setContentHeight] = useState(0);
  const characterCount = countCharacters(draft);
  const isValid = draft.trim() !== '' && characterCount <= MAX_MESSAGE_LENGTH;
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
      {isOnline ? (
        <QuotaHint />
      ) : (
        <ScrollView
          style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO }}
          contentContainerStyle={styles.notices}
        >
          <CrisisNotice text={draft} />
          <FixedNotice icon="wifi-off" message={t('chat.offline')} testID="chat-offline" />
        </ScrollView>
      )}
      <TextField
        multiline
        label={t('chat.placeholder')}
        placeholder={t('chat.placeholder')}
        language={inferLanguage(draft, code)}
        value={draft}
        onChangeText={setDraft}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        characterLimit={characterCount >= MIN_LENGTH_FOR_COUNTER ? MAX_MESSAGE_LENGTH : undefined}
        accessory={<View style={styles.button}>{button}</View>}
        style={{
          minHeight: draft ? Math.min(contentHeight, MAX_INPUT_HEIGHT) : 0,
          maxHeight: MAX_INPUT_HEIGHT,
        }}
        // The placeholder has to fit on one line.
        {...(draft === '' && { numberOfLines: 1, maxFontSizeMultiplier: 1.3 })}
        testID="message-input"
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  button: { alignSelf: 'flex-end', marginVertical: spacing.xs, marginEnd: spacing.xs - spacing.lg },
});
