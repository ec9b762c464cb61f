import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, playSelectionHaptic, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const styles = useStyles();

  function selectValue(value: Value): void {
    playSelectionHaptic();
    props.onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={[styles.segment, isSelected && styles.selected]}
            testID={`segment-${value}`}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    // Large text moves a segment to the next line instead of breaking its label.
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.hero,
    backgroundColor: colors.band,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.hero,
  },
  selected: { backgroundColor: colors.accent },
}));
