import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLanguage } from '@/i18n';
import { useTheme, type ColorName } from '@/theme';

/** Solid glyphs that Feather lacks, on its 24-unit grid. */
const SOLID_PATHS = {
  flame:
    'M12.6 1.6c.5 3 2 4.6 3.6 6.4 1.7 1.9 3.3 3.9 3.3 7a7.5 7.5 0 0 1-15 0c0-2.3 1-4.2 2.4-5.6.3 1.3 1 2.3 2 2.8-.4-4.2.9-8.2 3.7-10.6zM12 20.5a3 3 0 0 0 3-3c0-1.8-1.5-2.8-3-4.7-1.5 1.9-3 2.9-3 4.7a3 3 0 0 0 3 3z',
  'bookmark-solid': 'M7 2h10a3 3 0 0 1 3 3v17.5l-8-5.5-8 5.5V5a3 3 0 0 1 3-3z',
  sparkle:
    'M12 2c.8 5.8 4.2 9.2 10 10-5.8.8-9.2 4.2-10 10-.8-5.8-4.2-9.2-10-10 5.8-.8 9.2-4.2 10-10z',
} as const;

type SolidName = keyof typeof SOLID_PATHS;
export type IconName = ComponentProps<typeof Feather>['name'] | SolidName;

const DIRECTIONAL_NAMES = new Set<IconName>([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'log-in',
  'log-out',
  'send',
]);

const isSolid = (name: IconName): name is SolidName => name in SOLID_PATHS;

interface IconProps {
  /** Directional icons are named as in a left-to-right layout, and mirror by themselves. */
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_NAMES.has(name);

  return (
    <View aria-hidden testID={`icon-${name}`} style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      {isSolid(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={SOLID_PATHS[name]} fill={colors[color]} fillRule="evenodd" />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
