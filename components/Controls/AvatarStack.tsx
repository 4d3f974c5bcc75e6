import {StyleSheet, Text, View} from 'react-native';
import {GRADIENT_COLOURS, PALETTES, RADII} from '../../styles';
import {Avatar} from './Avatar';

export interface AvatarMember {
  id: string;
  name: string;
}

interface Props {
  members: AvatarMember[];
  /** Total, when `members` lists only some of them. */
  memberCount?: number;
}

export const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 25;

export function AvatarStack({members, memberCount = members.length}: Props) {
  const visibleMembers = members.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = memberCount - visibleMembers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleMembers.map(({id, name}) => (
        <View key={id} style={styles.ring}>
          <Avatar id={id} name={name} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <Text
            allowFontScaling={false}
            style={styles.hiddenCount}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {flexDirection: 'row', paddingLeft: 7},
  ring: {
    marginLeft: -7,
    padding: 1.5,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADIENT_COLOURS.text,
  },
  hiddenCount: {
    minWidth: AVATAR_SIZE,
    paddingHorizontal: 3,
    fontSize: 11,
    fontWeight: '700',
    textAlign: 'center',
    color: PALETTES.slate.dark,
  },
});
