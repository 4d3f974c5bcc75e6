import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {StyleSheet, Text, View} from 'react-native';
import {COLOUR_NAMES, type ColourName} from '../../lib/Domain/appearance';
import {getInitial} from '../../lib/Helpers/textHelper';
import {GRADIENT_COLOURS, PALETTES, RADII} from '../../styles';
import {Icon} from './Icon';

interface Props {
  /** Decides the colour. Null, like `name`, for a former member. */
  id: string | null;
  name: string | null;
  size?: number;
}

function getAvatarColour(id: string | null): ColourName {
  const hash = Array.from(id ?? '').reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  const colour =
    id === null ? undefined : COLOUR_NAMES[hash % COLOUR_NAMES.length];
  return colour ?? 'slate';
}

export function Avatar({id, name, size = 32}: Props) {
  const backgroundColor = PALETTES[getAvatarColour(id)].base;
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {name ? (
        <Text
          allowFontScaling={false}
          style={[styles.initial, {fontSize: size * 0.44}]}>
          {getInitial(name)}
        </Text>
      ) : (
        <Icon icon={faUser} size={size * 0.44} color={GRADIENT_COLOURS.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initial: {fontWeight: '600', color: GRADIENT_COLOURS.text},
});
