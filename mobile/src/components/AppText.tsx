import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { LANGUAGES, useLanguage, type Language } from '@/i18n';
import {
  getDirectionStyle,
  getFontStyle,
  useTheme,
  type ColorName,
  type TextAlignment,
  type TextVariant,
} from '@/theme';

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

  return (
    <Text
      accessibilityLanguage={textLanguage.code}
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      style={[
        { color: colors[color], flexShrink: 1 },
        getFontStyle(variant, textLanguage, size),
        getDirectionStyle(textLanguage.direction, align),
        style,
      ]}
      {...rest}
    />
  );
}
