import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import type { Language } from '@/i18n';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** The language of the title, when it is not the interface's. */
  titleLanguage?: Language;
  titleLineCount?: number;
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={props.onBack ?? goBack}
        testID="back"
      />
      <Column gap="none" fill>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          language={props.titleLanguage}
          numberOfLines={props.titleLineCount ?? 2}
          maxFontSizeMultiplier={1.4}
        >
          {props.title}
        </AppText>
        {props.subtitle && (
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {props.subtitle}
          </AppText>
        )}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {props.actions}
      </Row>
    </Row>
  );
}

/** The header of a tab. */
export function PageHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <Row style={[styles.header, styles.page]}>
      <Column gap="none" fill>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  page: { paddingTop: spacing.lg },
  actions: { minWidth: MIN_TARGET_SIZE },
});
