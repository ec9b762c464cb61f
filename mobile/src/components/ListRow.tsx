import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/i18n';
import { playSelectionHaptic, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  valueLanguage?: Language;
  icon?: IconName;
  isDestructive?: boolean;
  testID?: string;
}

/** A value that does not fit beside the label moves below it. */
function RowContent({
  label,
  description,
  value,
  valueLanguage,
  icon,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'secondaryText'} />}
      <Column gap="none" fill>
        <Row wrap gap="none" justify="space-between" style={styles.heading}>
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </AppText>
          {value && (
            <AppText variant="small" color="secondaryText" language={valueLanguage}>
              {value}
            </AppText>
          )}
        </Row>
        {description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ accessory, onPress, ...props }: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...props} />
      {accessory ?? (onPress && <Icon name="chevron-right" size={18} color="secondaryText" />)}
    </>
  );

  return onPress ? (
    <Touchable role="button" onPress={() => onPress()} style={styles.row} testID={props.testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={props.testID}>
      {content}
    </View>
  );
}

interface ToggleRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.row}
      testID={props.testID}
    >
      <RowContent {...props} />
      <ToggleIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  heading: { columnGap: spacing.md },
});
