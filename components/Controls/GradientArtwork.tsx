import {memo, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import type {BackgroundName, ColourName} from '../../lib/Domain/appearance';
import {PALETTES} from '../../styles';
import {createBackgroundLayers} from './Backgrounds/backgroundLayers';

interface Props {
  colour: ColourName;
  background: BackgroundName;
  isVertical: boolean;
  width: number;
  height: number;
}

export const GradientArtwork = memo(function GradientArtworkView({
  colour,
  background,
  isVertical,
  width,
  height,
}: Props) {
  const gradientId = useId();
  const {base, dark} = PALETTES[colour];
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={isVertical ? 0 : 0.8}
          y2={1}>
          <Stop offset={0} stopColor={base} />
          <Stop offset={1} stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {createBackgroundLayers(background, {width, height}).map(
        ({path, fill, opacity}, index) => (
          <Path key={index} d={path} fill={fill} fillOpacity={opacity} />
        ),
      )}
    </Svg>
  );
});
