import {StyleSheet} from 'react-native';
import type {IconName} from '../../../lib/Domain/appearance';
import {GRADIENT_COLOURS, MAX_COMPACT_FONT_SCALE} from '../../../styles';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {AppText, Icon, ProgressRing, RollingNumber} from '../../Controls';

interface Props {
  size: number;
  /** 0 to 1 */
  progress: number;
  icon: IconName;
  value: number;
  /** `value`, formatted. */
  text: string;
  caption: string;
  /** Largest font size of `text`, as a fraction of `size`. */
  fontScale?: number;
}

const LARGE_RING_SIZE = 250;

/** A progress ring around a counter's icon, a number and its caption. */
export function NumberRing({
  size,
  progress,
  icon,
  value,
  text,
  caption,
  fontScale = 0.38,
}: Props) {
  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={Math.round(size * 0.058)}>
      <Icon
        icon={COUNTER_ICONS[icon]}
        size={size * 0.11}
        color={GRADIENT_COLOURS.text}
      />
      <RollingNumber
        value={value}
        text={text}
        maxFontSize={size * fontScale}
        maxWidth={size * 0.76}
      />
      <AppText
        variant={size > LARGE_RING_SIZE ? 'heading' : 'label'}
        tone="onGradient"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.caption}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  caption: {marginTop: -4, marginBottom: 6},
});
