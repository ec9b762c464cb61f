import type { DirectionRootProps } from '@/services/directionRoot';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** react-native-web resolves start and end from the `dir` prop, not from the `direction` style. */
export function PreviewDirectionRoot({ direction, children }: DirectionRootProps): ReactElement {
  return (
    <View style={{ flex: 1 }} {...{ dir: direction }}>
      {children}
    </View>
  );
}
