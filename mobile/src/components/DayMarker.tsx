import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { AppText } from './AppText';

interface DayMarkerProps {
  text: string;
  isActive: boolean;
  isToday: boolean;
  isMissed?: boolean;
}

/** One day of a week strip or calendar. It shrinks to a narrow column. */
export function DayMarker({ text, isActive, isToday, isMissed }: DayMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.marker,
        isMissed && styles.missed,
        isActive && styles.active,
        isToday && styles.today,
      ]}
    >
      <AppText
        variant="captionStrong"
        color={isActive ? 'onAccent' : 'secondaryText'}
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: '92%',
    maxWidth: 38,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  missed: { backgroundColor: colors.band, borderColor: colors.band },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
  today: { borderWidth: 2, borderColor: colors.gold },
}));
