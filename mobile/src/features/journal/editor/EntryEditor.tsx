import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AiLabel,
  AppText,
  Button,
  HeroCard,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  TextField,
  useShowToast,
} from '@/components';
import { VerseCard } from '@/features/verse';
import { useGoBack } from '@/hooks/useGoBack';
import { useFormatter } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';
import { playSuccessHaptic, spacing } from '@/theme';

import { MAX_BODY_LENGTH } from '../entry';
import type { EditorContent } from './drafts';
import { LeaveGuard } from './LeaveGuard';
import { RemovalDialog, type Removal } from './RemovalDialog';
import { useEntryForm } from './useEntryForm';

export function EntryEditor({ content }: { content: EditorContent }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const form = useEntryForm(content);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const { entry, draft } = content;
  const isFinished = form.isSaved || isRemoved;
  const hasWriteFailed = form.hasSaveFailed || form.hasDraftFailed;

  const closeEditor = useEffectEvent(() => {
    if (form.isSaved) {
      playSuccessHaptic();
      showToast({ message: t('journal.savedToast') });
    }
    goBack();
  });
  // An effect, because LeaveGuard has to render as disabled first.
  useEffect(() => {
    if (isFinished) closeEditor();
  }, [isFinished]);

  const header = (
    <ScreenHeader
      title={formatDate(draft.date, 'dayMonthYear')}
      subtitle={t(form.hasChanges && !form.hasDraftFailed ? 'journal.draftKept' : 'journal.title')}
      actions={
        (entry || form.hasChanges) && (
          <IconButton
            icon="trash-2"
            label={t('journal.delete.action')}
            onPress={() => setRemoval(entry ? 'delete' : 'discard')}
            testID="delete-entry"
          />
        )
      }
    />
  );
  const footer = (
    <>
      {hasWriteFailed && <Notice isError message={t('errors.saveFailed')} testID="save-failed" />}
      {form.isTooLong && !hasWriteFailed && (
        <Notice message={t('journal.tooLong', { limit: MAX_BODY_LENGTH })} testID="too-long" />
      )}
      <Button
        icon="check"
        label={t('common.save')}
        isDisabled={!form.isValid || isFinished}
        isLoading={form.isSaving}
        onPress={form.saveEntry}
        testID="save-entry"
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} testID="journal-editor">
      {entry?.isConflictCopy && <Notice icon="copy" message={t('journal.copyNotice')} />}
      {draft.promptText !== '' && (
        <HeroCard style={{ gap: spacing.sm }}>
          <AppText
            variant="heading"
            language={draft.language}
            maxFontSizeMultiplier={1.5}
            testID="entry-prompt"
          >
            {draft.promptText}
          </AppText>
          <AiLabel />
        </HeroCard>
      )}
      <TextField
        multiline
        autoFocus={draft.body === ''}
        scrollEnabled={false}
        label={t('journal.bodyLabel')}
        placeholder={t('journal.placeholder')}
        // The placeholder is in the interface's language.
        language={form.body ? inferLanguage(form.body, draft.language) : undefined}
        value={form.body}
        onChangeText={form.setBody}
        characterLimit={MAX_BODY_LENGTH}
        style={{ minHeight: draft.promptText ? 220 : 320 }}
        testID="entry-body"
      />
      {entry && form.hasChanges && (
        <Button
          isCompact
          variant="secondary"
          icon="rotate-ccw"
          label={t('journal.discard.action')}
          onPress={() => setRemoval('discard')}
          style={{ alignSelf: 'center' }}
          testID="discard-draft"
        />
      )}
      {draft.verseKey && <VerseCard verseKey={draft.verseKey} />}
      {removal && !isRemoved && (
        <RemovalDialog
          entryId={draft.id}
          removal={removal}
          onRemoved={() => setIsRemoved(true)}
          onCancel={() => setRemoval(null)}
        />
      )}
      <LeaveGuard isEnabled={form.hasDraftFailed && !isFinished} />
    </Screen>
  );
}
