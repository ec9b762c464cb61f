import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
