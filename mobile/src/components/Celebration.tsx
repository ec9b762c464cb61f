import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playSuccessHaptic } from '@/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { StarBadge } from './StarBadge';

function OpeningBadge({ icon }: { icon: IconName }): ReactElement {
  const progress = useSharedValue(0);
  const opening = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.6 + progress.get() * 0.4 },
      { rotate: `${(progress.get() - 1) * 45}deg` },
    ],
  }));

  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, { duration: 300 }));
  }, [progress]);

  return (
    <Animated.View style={[{ alignSelf: 'center' }, opening]}>
      <StarBadge icon={icon} />
    </Animated.View>
  );
}

interface CelebrationProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  onClose(): void;
}

export function Celebration({ icon, ...props }: CelebrationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog banner={<OpeningBadge icon={icon} />} {...props}>
      <Button
        label={t('common.alhamdulillah')}
        onPress={props.onClose}
        testID="close-celebration"
      />
    </Dialog>
  );
}
