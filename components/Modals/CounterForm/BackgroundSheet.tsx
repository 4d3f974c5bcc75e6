import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {StyleSheet, View} from 'react-native';
import {
  BACKGROUND_NAMES,
  type BackgroundName,
  type ColourName,
} from '../../../lib/Domain/appearance';
import {capitalizeText} from '../../../lib/Helpers/textHelper';
import {
  CARD_PADDING,
  GRADIENT_COLOURS,
  MAX_COMPACT_FONT_SCALE,
  RADII,
} from '../../../styles';
import {
  AppText,
  GradientSurface,
  Icon,
  ScalePressable,
  Sheet,
} from '../../Controls';

interface Props {
  isVisible: boolean;
  value: BackgroundName;
  colour: ColourName;
  onSelect(background: BackgroundName): void;
  onClose(): void;
}

export function BackgroundSheet({
  isVisible,
  value,
  colour,
  onSelect,
  onClose,
}: Props) {
  return (
    <Sheet isVisible={isVisible} title="Background" onClose={onClose}>
      <View role="radiogroup" aria-label="Background" style={styles.grid}>
        {BACKGROUND_NAMES.map(background => (
          <ScalePressable
            key={background}
            role="radio"
            aria-label={capitalizeText(background)}
            aria-checked={background === value}
            onPress={() => {
              onClose();
              onSelect(background);
            }}
            style={background === 'plain' ? styles.fullRow : styles.halfRow}>
            <GradientSurface
              colour={colour}
              background={background}
              style={[styles.tile, background !== 'plain' && styles.artwork]}>
              <AppText
                variant="label"
                tone="onGradient"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.name}>
                {capitalizeText(background)}
              </AppText>
              {background === value && (
                <Icon
                  icon={faCircleCheck}
                  size={20}
                  color={GRADIENT_COLOURS.text}
                />
              )}
            </GradientSurface>
          </ScalePressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  fullRow: {flexBasis: '100%'},
  halfRow: {flexGrow: 1, flexBasis: '40%'},
  tile: {flexDirection: 'row', padding: CARD_PADDING, borderRadius: RADII.card},
  artwork: {minHeight: 112},
  name: {flex: 1},
});
