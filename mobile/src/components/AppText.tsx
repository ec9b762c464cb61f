import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { LANGUAGES, useLanguage, type Language } from '@/i18n';
import {
  getDirectionStyle,
  getFontStyle,
  MAX_FONT_SCALE,
  useTheme,
  type ColorName,
  type TextAlignment,
  type TextVariant,
} from '@/theme';

const ARABIC_SCRIPT = /[\u0600-\u06FF\uFB50-\uFEFC]/;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The language of the text, when it is not the interface's. Selects font and direction. */
  language?: Language;
  /** Relative to the direction of the text's own language. */
  align?: TextAlignment;
  size?: number;
}

export function AppText(props: AppTextProps): ReactElement {
  const {
    variant = 'body',
    color = 'text',
    align = 'start',
    language,
    size,
    style,
    ...rest
  } = props;
  const interfaceLanguage = useLanguage();
  const { colors } = useTheme();
  const textLanguage = language ? LANGUAGES[language] : interfaceLanguage;
  // The Arabic-script fonts draw Latin letters and digits with serifs, off the line's centre.
  const needsLatinFont =
    textLanguage.direction === 'rtl' &&
    typeof props.children === 'string' &&
    !ARABIC_SCRIPT.test(props.children);

  return (
    <Text
      accessibilityLanguage={textLanguage.code}
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : MAX_FONT_SCALE}
      style={[
        { color: colors[color], flexShrink: 1 },
        getFontStyle(variant, needsLatinFont ? LANGUAGES.en : textLanguage, size),
        getDirectionStyle(textLanguage.direction, align),
        style,
      ]}
      {...rest}
    />
  );
}
