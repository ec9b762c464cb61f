import type { ReactElement } from 'react';

import { createStyles, radius, spacing } from '@/theme';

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
  useAnnouncement(isError ? message : undefined);
  return (
    <Column role={isError ? 'alert' : undefined} style={styles.notice} testID={testID}>
      <Row gap="md">
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'info')}
          size={18}
          color={isError ? 'danger' : 'secondaryText'}
        />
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
