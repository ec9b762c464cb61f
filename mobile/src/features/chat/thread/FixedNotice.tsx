import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { AppText, Icon, Row, type IconName } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

interface FixedNoticeProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: IconName;
  message: string;
}

/** It never scrolls away, so it is smaller than a `Notice` and scales less. */
export function FixedNotice({ icon, message, style, testID }: FixedNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.notice, style]} testID={testID}>
      <Icon name={icon} size={15} color="secondaryText" />
      <AppText variant="caption" size={12} color="secondaryText" maxFontSizeMultiplier={1.3}>
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.option,
    backgroundColor: colors.band,
  },
}));
