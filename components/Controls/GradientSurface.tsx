import {StyleSheet, View, type ViewProps} from 'react-native';
import type {BackgroundName, ColourName} from '../../lib/Domain/appearance';
import {PALETTES} from '../../styles';
import {GradientArtwork} from './GradientArtwork';
import {useLayoutSize} from './useLayoutSize';

interface Props extends ViewProps {
  colour: ColourName;
  background?: BackgroundName;
  /** Makes the whole top edge the palette's `base`, to join a solid area above it. */
  isVertical?: boolean;
}

/** A view filled with a palette's gradient and a vector background. */
export function GradientSurface({
  colour,
  background = 'plain',
  isVertical = false,
  style,
  children,
  ...viewProps
}: Props) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      {...viewProps}
      style={[styles.surface, {backgroundColor: PALETTES[colour].base}, style]}>
      <View aria-hidden onLayout={handleLayout} style={styles.artwork}>
        {size && (
          <GradientArtwork
            colour={colour}
            background={background}
            isVertical={isVertical}
            width={Math.ceil(size.width)}
            height={Math.ceil(size.height)}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden'},
  artwork: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
