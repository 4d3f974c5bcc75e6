import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADII, TRANSITION_MS, useTheme} from '../../styles';
import {HapticsContext} from './hapticsContext';
import type {IconDefinition} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  label: string;
  subtitle?: string;
  icon?: IconDefinition;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({value, onChange, ...rowProps}: Props) {
  const {colours} = useTheme();
  const haptics = useContext(HapticsContext);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  const trackColour = value ? colours.primary : colours.switchTrack;
  const thumbColour = value ? colours.onPrimary : colours.switchThumb;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics?.playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, {backgroundColor: trackColour}]}>
          <Animated.View
            style={[styles.thumb, {backgroundColor: thumbColour}, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: RADII.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill},
});
