import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Template } from './template';
import { CANVAS_WIDTH, GEOMETRIES, getScaledHeight, type Aspect } from '../image/geometry';

interface TemplateBackgroundProps {
  template: Template;
  aspect: Aspect;
  width: number;
}

/** Fills its parent, which is `width` points wide. */
export function TemplateBackground({
  template,
  aspect,
  width,
}: TemplateBackgroundProps): ReactElement {
  const geometry = GEOMETRIES[aspect];
  return (
    <LinearGradient colors={template.gradient} style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={getScaledHeight(aspect, width)}
        viewBox={`0 0 ${CANVAS_WIDTH} ${geometry.height}`}
      >
        <template.Artwork {...geometry} />
      </Svg>
    </LinearGradient>
  );
}
