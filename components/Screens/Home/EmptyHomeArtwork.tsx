import {StyleSheet, View} from 'react-native';
import {createThemedStyles, GRADIENT_COLOURS} from '../../../styles';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {GradientSurface, Icon} from '../../Controls';

/** Three fanned cards, one for each type of counter. */
export function EmptyHomeArtwork() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <GradientSurface colour="green" style={[styles.card, styles.left]}>
        <Icon
          icon={COUNTER_ICONS.fire}
          size={32}
          color={GRADIENT_COLOURS.text}
        />
      </GradientSurface>
      <View style={styles.front}>
        <GradientSurface colour="rose" style={styles.card}>
          <Icon
            icon={COUNTER_ICONS['hourglass-half']}
            size={34}
            color={GRADIENT_COLOURS.text}
          />
        </GradientSurface>
      </View>
      <GradientSurface colour="navy" style={[styles.card, styles.right]}>
        <Icon
          icon={COUNTER_ICONS['plus-minus']}
          size={32}
          color={GRADIENT_COLOURS.text}
        />
      </GradientSurface>
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    fan: {flexDirection: 'row', alignItems: 'center', paddingBottom: 22},
    card: {
      width: 88,
      height: 108,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 22,
    },
    left: {paddingRight: 10, transform: [{translateY: 14}, {rotate: '-12deg'}]},
    right: {paddingLeft: 10, transform: [{translateY: 14}, {rotate: '12deg'}]},
    front: {
      zIndex: 1,
      marginHorizontal: -22,
      padding: 4,
      borderRadius: 26,
      backgroundColor: colours.background,
    },
  }),
);
