import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

interface TagProps {
  label: string;
  icon?: IconName;
  background?: ColorName;
}

/** A small label that is not a control. */
export function Tag({ label, icon, background = 'band' }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} />}
      <AppText variant="captionStrong">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, minHeight: 28, paddingHorizontal: spacing.md, borderRadius: radius.option },
});
