import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Language } from '@/i18n';
import { createStyles, playSelectionHaptic, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Touchable } from './Touchable';

interface OptionCardProps {
  role?: 'radio' | 'checkbox';
  label: string;
  labelLanguage?: Language;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  /** For a cell of a grid: no check mark, and smaller text beside an icon. */
  isCompact?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function OptionCard({
  role = 'radio',
  isSelected,
  isCompact,
  ...props
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';

  function handlePress(): void {
    playSelectionHaptic();
    props.onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={handlePress}
      style={[styles.card, isCompact && styles.compact, isSelected && styles.selected, props.style]}
      testID={props.testID}
    >
      {props.icon && <Icon name={props.icon} size={isCompact ? 18 : 20} color={color} />}
      <Column gap="none" align="flex-start" fill>
        <AppText
          variant={isCompact && props.icon ? 'smallStrong' : 'bodyStrong'}
          color={color}
          language={props.labelLanguage}
        >
          {props.label}
        </AppText>
        {props.description && (
          <AppText variant="caption" color={isSelected ? 'onAccent' : 'secondaryText'}>
            {props.description}
          </AppText>
        )}
      </Column>
      {isSelected && !isCompact && <Icon name="check" color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.option,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { gap: spacing.sm, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
