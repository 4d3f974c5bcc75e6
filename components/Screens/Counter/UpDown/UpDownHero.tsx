import {StyleSheet, View} from 'react-native';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {SECTION_GAP} from '../../../../styles';
import {LiveValue} from './LiveValue';
import {StepButton} from './StepButton';
import {TargetConfetti} from './TargetConfetti';
import {UpDownActions} from './UpDownActions';
import {ViewerNote} from './ViewerNote';

interface Props {
  counter: UpDownInfo;
  canEdit: boolean;
}

export function UpDownHero({counter, canEdit}: Props) {
  const stepProps = {counter, repeatsOnHold: true, isDisabled: !canEdit};
  return (
    <>
      <LiveValue counter={counter} canEdit={canEdit} maxFontSize={104} />
      <View style={styles.buttons}>
        <StepButton
          {...stepProps}
          direction="decrement"
          iconSize={26}
          style={styles.decrement}
        />
        <StepButton
          {...stepProps}
          direction="increment"
          iconSize={32}
          style={styles.increment}
        />
      </View>
      {canEdit ? <UpDownActions counter={counter} /> : <ViewerNote />}
      <TargetConfetti counter={counter} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {height: 96, flexDirection: 'row', gap: SECTION_GAP},
  decrement: {flex: 2},
  increment: {flex: 3},
});
