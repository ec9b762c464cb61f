import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ShrinkToFitProps {
  width: number;
  height: number;
  /** Called once the content has been measured and scaled. */
  onFit?: () => void;
  children: ReactNode;
}

/** Centres its content and scales it down when it is taller than estimated, so nothing is cut. */
export function ShrinkToFit({ width, height, onFit, children }: ShrinkToFitProps): ReactElement {
  const [contentHeight, setContentHeight] = useState<number>();
  const scale = Math.min(1, height / (contentHeight ?? height));

  useEffect(() => {
    if (contentHeight !== undefined) onFit?.();
  }, [contentHeight, onFit]);

  return (
    <View style={{ width, height, justifyContent: 'center' }}>
      {/* An absolute child is measured without its parent's height as a limit. */}
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={{ position: 'absolute', width, transform: [{ scale }] }}
        testID="image-content"
      >
        {children}
      </View>
    </View>
  );
}
