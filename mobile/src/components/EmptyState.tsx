import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Column } from './layout';
import { StarBadge } from './StarBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.state} testID={testID}>
      <StarBadge icon={icon} />
      <Column gap="sm" style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button label={action.label} onPress={action.onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.md },
  texts: { width: '100%', maxWidth: 320 },
});
