import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Language } from '@/i18n';

import type { IconName } from './Icon';
import { Row } from './layout';
import { OptionCard } from './OptionCard';

// Below this width, in points at the user's font scale, two columns would break long words.
const MIN_GRID_WIDTH = 360;

export interface Option<Value> {
  value: Value;
  label: string;
  labelLanguage?: Language;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
  testID?: string;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValues: readonly Value[];
  onSelect(value: Value): void;
  isMultiple?: boolean;
  prefersGrid?: boolean;
}

export function OptionList<Value>(props: OptionListProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isGrid = props.prefersGrid && width / fontScale >= MIN_GRID_WIDTH;

  return (
    <Row wrap align="stretch" role={props.isMultiple ? 'group' : 'radiogroup'}>
      {props.options.map(({ value, ...option }) => (
        <OptionCard
          key={String(value)}
          role={props.isMultiple ? 'checkbox' : 'radio'}
          isSelected={props.selectedValues.includes(value)}
          isCompact={isGrid}
          onPress={() => props.onSelect(value)}
          style={isGrid ? styles.cell : styles.row}
          testID={`option-${String(value)}`}
          {...option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // maxWidth keeps the last cell of an odd count in its column.
  cell: { flexGrow: 1, flexBasis: '45%', maxWidth: '49%' },
  row: { flexBasis: '100%' },
});
