import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { LANGUAGES, useLanguage, type Language } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { createStyles, getFontStyle, MAX_FONT_SCALE, radius, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  /** Shows a counter, and an error above the limit. The text itself is never cut. */
  characterLimit?: number;
  error?: string;
  /** The language of the text, when it is not the interface's. Selects font and alignment. */
  language?: Language;
  icon?: IconName;
  /** Shown inside the field, at its end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    characterLimit,
    error,
    icon,
    accessory,
    language: languageCode,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  const language = languageCode ? LANGUAGES[languageCode] : interfaceLanguage;
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value);
  const excessCount = characterCount - (characterLimit ?? Infinity);
  const message = excessCount > 0 ? t('common.tooLong', { count: excessCount }) : error;
  useAnnouncement(message);
  // iOS puts all of a TextInput's extra line height above the text, so one line gets none.
  const { fontFamily, fontSize, lineHeight } = getFontStyle('body', language);

  return (
    <Column gap="xs">
      <Row style={[styles.field, isFocused && styles.focused, Boolean(message) && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="secondaryText" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          // Android paints selectionColor opaque behind the text; iOS also tints the cursor with it.
          selectionColor={Platform.OS === 'android' ? colors.highlight : colors.gold}
          selectionHandleColor={colors.gold}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            // Unlike Text, TextInput takes a physical side, so its own direction stays ltr.
            { direction: 'ltr', textAlign: language.direction === 'rtl' ? 'right' : 'left' },
            props.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...inputProps}
        />
        {accessory}
      </Row>
      {(message || characterLimit) && (
        <Row wrap align="flex-start" justify="space-between" style={styles.footer}>
          <AppText role={message ? 'alert' : undefined} variant="caption" color="danger">
            {message}
          </AppText>
          {characterLimit && (
            <AppText
              variant="caption"
              color={excessCount > 0 ? 'danger' : 'secondaryText'}
              style={styles.counter}
            >
              {t('common.countOfTotal', { current: characterCount, total: characterLimit })}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.secondaryText },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, paddingVertical: spacing.md, color: colors.text },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  footer: { paddingHorizontal: spacing.sm },
  counter: { flexShrink: 0 },
}));
