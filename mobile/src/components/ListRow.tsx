import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/i18n';
import { playSelectionHaptic, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  testID?: string;
}

function RowContent({ label, description, icon, isDestructive }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'secondaryText'} />}
      <Column gap="none" style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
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
  value?: string;
  valueLanguage?: Language;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  value,
  valueLanguage,
  accessory,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...props} />
      {value && (
        <AppText
          variant="small"
          color="secondaryText"
          align="end"
          language={valueLanguage}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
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
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '42%' },
});
