import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DirectionRootProps } from '../directionRoot';

export function DeviceDirectionRoot({ direction, children }: DirectionRootProps): ReactElement {
  return (
    <View testID="direction-root" style={{ flex: 1, direction }}>
      {children}
    </View>
  );
}
