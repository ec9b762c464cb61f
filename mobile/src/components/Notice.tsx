import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLanguage } from '@/i18n';
import { createStyles, getFontStyle, MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  /** Announced by screen readers when it appears. */
  isError?: boolean;
  action?: { label: string; onPress(): void };
  testID?: string;
}

/** An inline banner: offline, a failure, or a standing note. */
export function Notice({
  message,
  title,
  icon,
  isError,
  action,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { lineHeight = 0 } = getFontStyle(title ? 'smallStrong' : 'small', useLanguage());
  const firstLineHeight = lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  useAnnouncement(isError ? message : undefined);
  return (
    <Column role={isError ? 'alert' : undefined} style={styles.notice} testID={testID}>
      <Row gap="md" align="flex-start">
        <Column justify="center" style={{ height: firstLineHeight }}>
          <Icon
            name={icon ?? (isError ? 'alert-circle' : 'info')}
            size={18}
            color={isError ? 'danger' : 'secondaryText'}
          />
        </Column>
        <Column gap="none" fill>
          {title && <AppText variant="smallStrong">{title}</AppText>}
          <AppText variant="small" color="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      {action && (
        <Button isCompact variant="onHero" label={action.label} onPress={action.onPress} />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.option,
    backgroundColor: colors.band,
  },
}));
