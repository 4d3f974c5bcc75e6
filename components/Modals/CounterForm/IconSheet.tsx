import {StyleSheet, View} from 'react-native';
import {
  ICON_NAMES,
  type ColourName,
  type IconName,
} from '../../../lib/Domain/appearance';
import {capitalizeText} from '../../../lib/Helpers/textHelper';
import {RADII, useAccentColours} from '../../../styles';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {Icon, ScalePressable, Sheet} from '../../Controls';

interface Props {
  isVisible: boolean;
  value: IconName;
  colour: ColourName;
  onSelect(icon: IconName): void;
  onClose(): void;
}

export function getIconLabel(icon: IconName): string {
  return capitalizeText(icon.replace(/-/g, ' '));
}

export function IconSheet({
  isVisible,
  value,
  colour,
  onSelect,
  onClose,
}: Props) {
  const {accent, onAccent, tint} = useAccentColours(colour);
  return (
    <Sheet isVisible={isVisible} title="Icon" onClose={onClose}>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {ICON_NAMES.map(icon => {
          const isSelected = icon === value;
          return (
            <ScalePressable
              key={icon}
              role="radio"
              aria-label={getIconLabel(icon)}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onSelect(icon);
              }}
              style={styles.cell}>
              <View
                style={[
                  styles.tile,
                  {backgroundColor: isSelected ? accent : tint},
                ]}>
                <Icon
                  icon={COUNTER_ICONS[icon]}
                  size={22}
                  color={isSelected ? onAccent : accent}
                />
              </View>
            </ScalePressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4},
  cell: {width: '20%', padding: 4},
  tile: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
