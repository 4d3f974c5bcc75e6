import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hasRole} from '../../../lib/Domain/roles';
import {SCREEN_MARGIN, SECTION_GAP, useTheme} from '../../../styles';
import type {ScreenProps} from '../../../types/navigation';
import {GradientSurface, Pill, ScreenFrame} from '../../Controls';
import {useCounterEntry, useIsOffline} from '../../Hooks/storeHooks';
import {useKeepAwake} from '../../Hooks/useKeepAwake';
import {CounterTopBar} from '../../Screens/Counter/CounterTopBar';
import {FailedChangesNotice} from '../../Screens/Counter/FailedChangesNotice';
import {MissingCounter} from '../../Screens/Counter/MissingCounter';
import {LiveValue} from '../../Screens/Counter/UpDown/LiveValue';
import {StepButton} from '../../Screens/Counter/UpDown/StepButton';
import {TargetConfetti} from '../../Screens/Counter/UpDown/TargetConfetti';
import {ViewerNote} from '../../Screens/Counter/UpDown/ViewerNote';

type Props = ScreenProps<'Clicker'>;

/** Counting without looking. A resting thumb counts once, so the zones do not repeat. */
export function ClickerModal({route, navigation}: Props) {
  const {counterId} = route.params;
  const entry = useCounterEntry(counterId);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const {colours} = useTheme();
  useKeepAwake();
  if (entry?.counter.type !== 'up_down') {
    return <MissingCounter counterId={counterId} />;
  }
  const {counter, membership} = entry;
  const canEdit = hasRole(membership.role, 'editor');
  const paddingBottom = Math.max(insets.bottom, SCREEN_MARGIN);

  return (
    <ScreenFrame heroColour={counter.colour}>
      <CounterTopBar counter={counter} exit="close" onExit={navigation.goBack}>
        {isOffline && (
          <Pill
            label="Offline"
            icon={faCloudArrowUp}
            color={colours.warning}
            backgroundColor={colours.warningTint}
          />
        )}
      </CounterTopBar>
      <GradientSurface
        testID="clicker"
        colour={counter.colour}
        background={counter.background}
        isVertical
        style={[styles.surface, {paddingBottom}]}>
        <LiveValue counter={counter} canEdit={canEdit} maxFontSize={132} />
        <FailedChangesNotice counterId={counterId} />
        {!canEdit && <ViewerNote />}
        <View style={styles.zones}>
          <StepButton
            counter={counter}
            direction="increment"
            iconSize={72}
            isDisabled={!canEdit}
            style={styles.increment}
          />
          <StepButton
            counter={counter}
            direction="decrement"
            iconSize={40}
            isDisabled={!canEdit}
            style={styles.decrement}
          />
        </View>
        <TargetConfetti counter={counter} />
      </GradientSurface>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, gap: SECTION_GAP, paddingHorizontal: SCREEN_MARGIN},
  zones: {flex: 1, gap: SECTION_GAP},
  increment: {flex: 3},
  decrement: {flex: 1},
});
