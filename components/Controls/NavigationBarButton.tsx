import {ActivityIndicator, StyleSheet} from 'react-native';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, useTheme} from '../../styles';
import {AppText} from './AppText';
import {ScalePressable} from './ScalePressable';

export interface BarAction {
  label: string;
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface Props extends BarAction {
  isStrong?: boolean;
}

export function NavigationBarButton({
  label,
  onPress,
  isBusy = false,
  isDisabled = false,
  isStrong,
}: Props) {
  const {colours} = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours.primary} />
      ) : (
        <AppText
          variant={isStrong ? 'bodyStrong' : 'body'}
          tone="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
