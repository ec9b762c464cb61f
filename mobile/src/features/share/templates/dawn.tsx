import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Template } from './template';
import type { Geometry } from '../image/geometry';

/** The sun rising behind dunes, drawn from the horizon down. */
function Artwork({ height, textTop, textHeight }: Geometry): ReactElement {
  const groundHeight = height - textTop - textHeight;
  const depth = groundHeight / 100;

  return (
    <G transform={`translate(0 ${height - groundHeight * 0.62})`}>
      {[48, 92, 150, 222, 310].map((haloRadius) => (
        <Circle key={haloRadius} cx={440} r={haloRadius} fill="#FFF8E4" opacity={0.17} />
      ))}
      <Circle cx={440} r={20 + depth * 14} fill="#FFFAEA" />
      <G transform={`scale(1 ${depth})`}>
        <Path d="M0 -14C90 -30 170 14 290 14S450 -4 540 2V70H0z" fill="#E5A07C" />
        <Path d="M0 30C120 4 210 40 330 30S470 8 540 18V70H0z" fill="#C97B63" />
        <Path d="M0 40C110 30 200 58 340 50S480 36 540 44V70H0z" fill="#96554E" />
      </G>
    </G>
  );
}

export const dawnTemplate: Template = {
  id: 'dawn',
  gradient: ['#DCCBE3', '#F8D9D0', '#FDDDB8', '#F9C18F'],
  textColor: '#3A1F22',
  secondaryColor: '#683B38',
  ornamentColor: '#A9583F',
  Artwork,
};
