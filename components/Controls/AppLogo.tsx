import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {GRADIENT_COLOURS} from '../../styles';

const LOGO_SIZE = 88;

export function AppLogo() {
  return (
    <View aria-hidden>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 100 100">
        <G fill="none" stroke={GRADIENT_COLOURS.text} strokeLinecap="round">
          <Circle
            cx={50}
            cy={50}
            r={43}
            strokeWidth={13}
            strokeOpacity={0.22}
          />
          <Path d="M50 7A43 43 0 1 1 7 50" strokeWidth={13} />
          <Path d="M50 33V67M33 50H67" strokeWidth={6.5} />
        </G>
      </Svg>
    </View>
  );
}
