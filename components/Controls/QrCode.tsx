import {create as encodeQrCode} from 'qrcode';
import {useMemo} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT_COLOURS} from '../../styles';

interface Props {
  value: string;
  size: number;
  /** Width of the light border, in modules. Omit it on a light surface with its own padding. */
  quietZone?: number;
}

/** Returns one square per dark module, in a coordinate system of one unit per module. */
function traceModules(value: string) {
  const {size: sideLength, data} = encodeQrCode(value).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z`
      : '',
  );
  return {sideLength, pathData: squares.join('')};
}

/** Dark on light in both colour schemes, because some scanners cannot read an inverted code. */
export function QrCode({value, size, quietZone = 0}: Props) {
  const {sideLength, pathData} = useMemo(() => traceModules(value), [value]);
  const origin = -quietZone;
  const extent = sideLength + 2 * quietZone;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${origin} ${origin} ${extent} ${extent}`}>
      <Rect
        x={origin}
        y={origin}
        width={extent}
        height={extent}
        fill={LIGHT_COLOURS.surface}
      />
      <Path d={pathData} fill={LIGHT_COLOURS.text} />
    </Svg>
  );
}
