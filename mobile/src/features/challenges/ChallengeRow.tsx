import type { ReactElement } from 'react';

import { Icon, Row, Touchable } from '@/components';
import { spacing } from '@/theme';

import type { Challenge } from './challenge';
import { ChallengeHeading } from './ChallengeHeading';

interface ChallengeRowProps {
  challenge: Challenge;
  onPress(): void;
  testID: string;
}

export function ChallengeRow({ challenge, onPress, testID }: ChallengeRowProps): ReactElement {
  return (
    <Touchable role="button" onPress={() => onPress()} testID={testID}>
      <Row style={{ padding: spacing.lg }}>
        <ChallengeHeading challenge={challenge} />
        <Icon name="chevron-right" size={18} color="secondaryText" />
      </Row>
    </Touchable>
  );
}
