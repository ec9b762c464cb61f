import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components';
import { profileSchema } from '@/features/profile';
import { useLanguage } from '@/i18n';

import type { AnswerForm } from '../useAnswerForm';
import { LanguageOptions } from './LanguageOptions';
import { VersePreview } from './VersePreview';

export function UiLanguageInput({ value, setValue }: AnswerForm<'uiLanguage'>): ReactElement {
  return <LanguageOptions value={value} onChange={setValue} />;
}

export function TranslationLanguageInput({
  value,
  setValue,
}: AnswerForm<'translationLanguage'>): ReactElement {
  const { code } = useLanguage();
  return (
    <>
      <VersePreview />
      <LanguageOptions
        value={value ?? code}
        onChange={(language) => setValue(language === code ? null : language)}
      />
    </>
  );
}

export function ArabicTextSizeInput({
  value,
  setValue,
}: AnswerForm<'arabicTextSize'>): ReactElement {
  const { t } = useTranslation();
  const options = profileSchema.shape.arabicTextSize
    .unwrap()
    .options.map((size) => ({ value: size, label: t(`questions.arabicTextSize.options.${size}`) }));

  return (
    <>
      <VersePreview />
      <OptionList prefersGrid options={options} selectedValues={[value]} onSelect={setValue} />
    </>
  );
}
