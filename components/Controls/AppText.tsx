import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  GRADIENT_COLOURS,
  MAX_BODY_FONT_SCALE,
  MAX_DISPLAY_FONT_SCALE,
  TYPOGRAPHY,
  useTheme,
  type Colours,
  type TextVariant,
} from '../../styles';

type Tone = 'default' | 'secondary' | 'primary' | 'danger' | 'onGradient';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`, for a counter's accent. */
  color?: string;
  isCentered?: boolean;
}

const DISPLAY_FONT_SIZE = 20;

function getToneColour(tone: Tone, colours: Colours): string {
  return {
    default: colours.text,
    secondary: colours.textSecondary,
    primary: colours.primary,
    danger: colours.danger,
    onGradient: GRADIENT_COLOURS.text,
  }[tone];
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  isCentered,
  style,
  ...textProps
}: Props) {
  const {colours} = useTheme();
  const isDisplay = TYPOGRAPHY[variant].fontSize >= DISPLAY_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={
        isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE
      }
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: color ?? getToneColour(tone, colours)},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
