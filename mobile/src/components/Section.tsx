import type { ReactElement, ReactNode } from 'react';

import { useLanguage } from '@/i18n';

import { AppText } from './AppText';
import { Column, Row } from './layout';

/** Uppercase and tracked in Latin script. Tracking would break the joins of the other scripts. */
export function SectionLabel({ label }: { label: string }): ReactElement {
  const { script, code } = useLanguage();
  const isLatin = script === 'latin';

  return (
    <AppText
      role="heading"
      variant={isLatin ? 'label' : 'smallStrong'}
      color="secondaryText"
      style={isLatin && { letterSpacing: 1.1 }}
    >
      {isLatin ? label.toLocaleUpperCase(code) : label}
    </AppText>
  );
}

interface SectionProps {
  label: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ label, accessory, children, testID }: SectionProps): ReactElement {
  return (
    <Column testID={testID}>
      <Row justify="space-between" wrap>
        <SectionLabel label={label} />
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
