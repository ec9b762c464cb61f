import type { ReactElement, ReactNode } from 'react';

import { Icon, Row, Touchable } from '@/components';
import { spacing } from '@/theme';

interface ChallengeRowProps {
  children: ReactNode;
  onPress(): void;
  testID: string;
}

export function ChallengeRow({ children, onPress, testID }: ChallengeRowProps): ReactElement {
  return (
    <Touchable role="button" onPress={() => onPress()} testID={testID}>
      <Row style={{ padding: spacing.lg }}>
        {children}
        <Icon name="chevron-right" size={18} color="secondaryText" />
      </Row>
    </Touchable>
  );
}
