import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {GRADIENT_COLOURS} from '../../../styles';

const CORNERS_PATH =
  'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

/** Four corner marks over the camera preview. */
export function Viewfinder() {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="64%" height="64%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={GRADIENT_COLOURS.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
