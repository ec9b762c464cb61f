import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { Button } from './Button';
import type { ControlProps } from './ButtonBase';

/** A text-only button with narrow padding, for a row of links. */
export function LinkButton(props: Omit<ControlProps, 'variant'>): ReactElement {
  return <Button {...props} isCompact variant="plain" style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
});
