import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {StyleSheet, Text, type StyleProp, type ViewStyle} from 'react-native';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import {changeValue} from '../../../../lib/Services/operationService';
import {GRADIENT_COLOURS, PALETTES, RADII} from '../../../../styles';
import {Icon, ScalePressable} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useHoldToRepeat} from './useHoldToRepeat';

interface Props {
  counter: UpDownInfo;
  direction: 'increment' | 'decrement';
  iconSize: number;
  /** Otherwise a press of any length counts once. */
  repeatsOnHold?: boolean;
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

export function StepButton({
  counter,
  direction,
  iconSize,
  repeatsOnHold,
  isDisabled,
  style,
}: Props) {
  const context = useAppContext();
  const stepText = formatNumber(counter.step, useLocale());
  const {sign, icon, label, color, backgroundColor} = {
    increment: {
      sign: 1,
      icon: faPlus,
      label: `Add ${stepText}`,
      color: PALETTES[counter.colour].dark,
      backgroundColor: GRADIENT_COLOURS.text,
    },
    decrement: {
      sign: -1,
      icon: faMinus,
      label: `Take away ${stepText}`,
      color: GRADIENT_COLOURS.text,
      backgroundColor: GRADIENT_COLOURS.fill,
    },
  }[direction];
  const applyStep = () => changeValue(context, counter.id, sign * counter.step);
  const holdProps = useHoldToRepeat(applyStep);

  return (
    <ScalePressable
      aria-label={label}
      // `changeValue` plays the haptic, since it depends on the outcome.
      haptic={null}
      disabled={isDisabled}
      {...(repeatsOnHold ? holdProps : {onPress: applyStep})}
      style={[styles.button, {backgroundColor}, style]}>
      <Icon icon={icon} size={iconSize} color={color} />
      {counter.step > 1 && (
        <Text
          allowFontScaling={false}
          selectable={false}
          style={[styles.step, {color, fontSize: iconSize * 0.85}]}>
          {stepText}
        </Text>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADII.sheet,
  },
  step: {fontWeight: '600', includeFontPadding: false},
});
