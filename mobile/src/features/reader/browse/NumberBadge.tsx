import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, buildStarPath } from '@/components';
import { useFormatter } from '@/i18n';
import { useTheme } from '@/theme';

const SIZE = 44;
const STAR_PATH = buildStarPath(SIZE / 2, SIZE / 2, SIZE / 2 - 1.5);

/** A number inside the brand's star. */
export function NumberBadge({ number }: { number: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.badge}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Path d={STAR_PATH} stroke={colors.gold} strokeWidth={2} strokeLinejoin="round" />
          {/* Covers the lines where the star's two squares cross. */}
          <Path d={STAR_PATH} fill={colors.card} />
        </Svg>
      </View>
      <AppText variant="captionStrong" align="center" allowFontScaling={false}>
        {useFormatter().formatNumber(number)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, justifyContent: 'center' },
});
