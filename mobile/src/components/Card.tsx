import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { createStyles, radius, shadows, spacing } from '@/theme';

import { Column } from './layout';

interface CardProps extends ViewProps {
  tone?: 'card' | 'band';
}

export function Card({ tone = 'card', style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.base, styles[tone], style]} {...rest} />;
}

const useStyles = createStyles((colors) => ({
  base: { padding: spacing.lg + 2, borderRadius: radius.card },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  band: { backgroundColor: colors.band },
}));
