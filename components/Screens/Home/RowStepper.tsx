import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScaledSize,
} from 'react-native';
import type {UpDownCounter} from '../../../lib/Domain/counter';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {
  changeValue,
  getSeenState,
} from '../../../lib/Services/operationService';
import {
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  TYPOGRAPHY,
  useTheme,
} from '../../../styles';
import {estimateTextWidth, IconButton, RollingNumber} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

interface StepperLayout {
  isStacked: boolean;
  maxValueWidth: number;
}

interface Props {
  counter: UpDownCounter;
  text: string;
  layout: StepperLayout;
  isDisabled: boolean;
  remoteChangeCount: number;
}

const BUTTON_SIZE = 38;
const EDGE_PADDING = 11;
const MIN_INLINE_FONT_SIZE = 17;
/** Fits three digits, so that the buttons of most rows line up. */
const MIN_VALUE_WIDTH = 50;
const MAX_INLINE_VALUE_WIDTH = 84;
/** The row's icon tile with its padding. */
const LEADING_WIDTH = 72;
const MIN_NAME_WIDTH = 76;

/** Moves the stepper below the name when `text` would be too small to read beside it. */
export function getStepperLayout(
  text: string,
  {width, fontScale}: ScaledSize,
): StepperLayout {
  const freeWidth = width - 2 * (SCREEN_MARGIN + MIN_TOUCH_SIZE) - EDGE_PADDING;
  const inlineWidth = Math.min(
    MAX_INLINE_VALUE_WIDTH,
    freeWidth - LEADING_WIDTH - MIN_NAME_WIDTH * fontScale,
  );
  const isStacked =
    estimateTextWidth(text) * MIN_INLINE_FONT_SIZE > inlineWidth;
  return {
    isStacked,
    maxValueWidth: isStacked ? freeWidth - EDGE_PADDING : inlineWidth,
  };
}

export function RowStepper({
  counter,
  text,
  layout,
  isDisabled,
  remoteChangeCount,
}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const {colours} = useTheme();
  const {id, name, colour, step, value} = counter;
  const buttonProps = {colour, isDisabled, size: BUTTON_SIZE, haptic: null};

  function stepValue(delta: number) {
    changeValue(context, id, delta);
    AccessibilityInfo.announceForAccessibility(
      formatNumber(getSeenState(context, id).seenValue, locale),
    );
  }

  return (
    <View style={[styles.stepper, layout.isStacked && styles.stacked]}>
      <IconButton
        {...buttonProps}
        icon={faMinus}
        label={`Decrease ${name}`}
        variant="tinted"
        onPress={() => stepValue(-step)}
      />
      <View
        style={[
          styles.value,
          {minWidth: Math.min(MIN_VALUE_WIDTH, layout.maxValueWidth)},
        ]}>
        <RollingNumber
          testID={`home-value-${id}`}
          value={value}
          text={text}
          maxFontSize={TYPOGRAPHY.value.fontSize}
          maxWidth={layout.maxValueWidth}
          color={colours.text}
          pulseKey={remoteChangeCount}
        />
      </View>
      <IconButton
        {...buttonProps}
        icon={faPlus}
        label={`Increase ${name}`}
        variant="primary"
        onPress={() => stepValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: EDGE_PADDING,
  },
  stacked: {paddingLeft: EDGE_PADDING, paddingBottom: 10, marginTop: -4},
  value: {paddingHorizontal: 3},
});
