import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {useAccentColours, useTheme} from '../../styles';
import {Icon, type IconDefinition} from './Icon';

interface Props {
  icon: IconDefinition;
  colour?: ColourName;
  size?: number;
  isDestructive?: boolean;
}

export function IconTile({
  icon,
  colour = 'navy',
  size = 42,
  isDestructive,
}: Props) {
  const {colours} = useTheme();
  const {accent, tint} = useAccentColours(colour);
  const backgroundColor = isDestructive ? colours.dangerTint : tint;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <Icon
        icon={icon}
        size={Math.round(size * 0.46)}
        color={isDestructive ? colours.danger : accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
