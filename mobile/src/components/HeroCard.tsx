import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, radius, shadows, spacing } from '@/theme';

import { Column } from './layout';
import { StarPattern } from './StarPattern';

export function HeroCard({ style, children, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.card, style]} {...rest}>
      <View style={styles.patternClip}>
        <StarPattern />
      </View>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
    boxShadow: shadows.raised,
  },
  patternClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.hero,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
