import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Sheet, TextField } from '@/components';

import { parseNumber } from '../parseNumber';

interface JumpSheetProps {
  verseCount: number;
  onJump(ayah: number): void;
  onClose(): void;
}

export function JumpSheet({ verseCount, onJump, onClose }: JumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const range = { first: 1, last: verseCount };

  function submitNumber(): void {
    const ayah = parseNumber(text, verseCount);
    if (ayah === null) return setIsInvalid(true);
    onJump(ayah);
    onClose();
  }

  return (
    <Sheet isVisible title={t('reader.goToVerse')} onClose={onClose} testID="jump-sheet">
      <Column gap="sm">
        <AppText variant="small" color="secondaryText">
          {t('reader.verseNumber', range)}
        </AppText>
        <TextField
          autoFocus
          icon="hash"
          label={t('reader.verseNumber', range)}
          value={text}
          inputMode="numeric"
          error={isInvalid ? t('reader.verseNumberError', range) : undefined}
          onChangeText={(newText) => {
            setText(newText);
            setIsInvalid(false);
          }}
          onSubmitEditing={submitNumber}
          testID="verse-number"
        />
      </Column>
      <Button label={t('reader.goToVerse')} onPress={submitNumber} testID="confirm-jump" />
    </Sheet>
  );
}
