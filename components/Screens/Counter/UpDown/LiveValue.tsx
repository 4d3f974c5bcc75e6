import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {getTargetProgress} from '../../../../lib/Domain/upDown';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import {describeTargetProgress} from '../../../../lib/Helpers/targetHelper';
import {changeValue} from '../../../../lib/Services/operationService';
import {AppText, ProgressBar, RollingNumber} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useCounterSelection} from '../../../Hooks/useCounterSelection';

interface Props {
  counter: UpDownInfo;
  canEdit: boolean;
  maxFontSize: number;
}

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The value and its progress to the target: the part of a screen that a tap re-renders. */
export function LiveValue({counter, canEdit, maxFontSize}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const value = useCounterSelection(
    counter.id,
    view => view?.counter.value ?? 0,
  );
  const pulseKey = useCounterSelection(
    counter.id,
    view => view?.remoteChangeCount,
  );
  const text = formatNumber(value, locale);
  const progressText = describeTargetProgress(value, counter, locale);

  function adjustValue({nativeEvent}: AccessibilityActionEvent) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    changeValue(context, counter.id, sign * counter.step);
  }

  const accessibilityProps = canEdit
    ? ({
        // iOS maps `role: 'slider'` to no trait.
        accessibilityRole: 'adjustable',
        'aria-label': counter.name,
        'aria-valuetext': text,
        accessibilityActions: ADJUST_ACTIONS,
        onAccessibilityAction: adjustValue,
      } as const)
    : ({role: 'group', 'aria-label': `${counter.name}, ${text}`} as const);

  return (
    <View>
      <View accessible {...accessibilityProps}>
        <RollingNumber
          testID="counter-value"
          value={value}
          text={text}
          maxFontSize={maxFontSize}
          pulseKey={pulseKey}
        />
      </View>
      {progressText && (
        <View style={styles.progress}>
          <AppText variant="callout" tone="onGradient" isCentered>
            {progressText}
          </AppText>
          <ProgressBar
            label="Progress to the target"
            progress={getTargetProgress(value, counter)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 10, marginTop: -6, paddingHorizontal: 32, paddingBottom: 8},
});
