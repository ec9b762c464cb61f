import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList, type Option, Notice, TextField } from '@/components';
import { MAX_NAME_LENGTH, MAX_WORRIES_LENGTH } from '@/features/profile';
import { CrisisNotice } from '@/features/safety';
import { useLanguage } from '@/i18n';
import { inferLanguage } from '@/lib/inferLanguage';

import type { AnswerForm } from '../useAnswerForm';

// Keeps the counter and its error in view on a small phone.
const MAX_WORRIES_HEIGHT = 160;

export function NameInput({ value, setValue, isValid }: AnswerForm<'name'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('questions.name.label')}
      placeholder={t('questions.name.placeholder')}
      value={value}
      onChangeText={setValue}
      characterLimit={isValid ? undefined : MAX_NAME_LENGTH}
      icon="user"
      autoComplete="given-name"
      autoCapitalize="words"
      returnKeyType="done"
      testID="name-input"
    />
  );
}

export function WorriesInput({ value, setValue }: AnswerForm<'worries'>): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  return (
    <>
      <TextField
        multiline
        label={t('questions.worries.label')}
        placeholder={t('questions.worries.placeholder')}
        language={inferLanguage(value, code)}
        value={value}
        onChangeText={setValue}
        characterLimit={MAX_WORRIES_LENGTH}
        style={{ maxHeight: MAX_WORRIES_HEIGHT }}
        testID="worries-input"
      />
      <CrisisNotice text={value} />
      <Notice icon="lock" message={t('questions.worries.privacy')} />
    </>
  );
}

export function WorriesConsentInput({
  value,
  setValue,
}: AnswerForm<'sharesWorries'>): ReactElement {
  const { t } = useTranslation();
  const options: Option<boolean>[] = [
    {
      value: true,
      icon: 'compass',
      label: t('questions.sharesWorries.on'),
      description: t('questions.sharesWorries.onDetail'),
    },
    {
      value: false,
      icon: 'lock',
      label: t('questions.sharesWorries.off'),
      description: t('questions.sharesWorries.offDetail'),
    },
  ];
  return <OptionList options={options} selectedValues={[value]} onSelect={setValue} />;
}
