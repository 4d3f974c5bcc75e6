import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {StyleSheet, View} from 'react-native';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {changeValue} from '../../../../lib/Services/operationService';
import {SECTION_GAP} from '../../../../styles';
import {
  Button,
  IntegerField,
  Sheet,
  useIsStackedLayout,
} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useIntegerInput} from '../../../Hooks/useIntegerInput';

interface Props {
  counter: UpDownInfo;
  onClose(): void;
}

const AMOUNT_BOUNDS = {min: 1, max: null};

export function AmountSheet({counter, onClose}: Props) {
  const context = useAppContext();
  const input = useIntegerInput(AMOUNT_BOUNDS);
  // With large text, a label needs its button's whole width.
  const hasIcons = !useIsStackedLayout();

  function submitAmount(sign: 1 | -1) {
    const amount = input.readValue();
    if (amount !== undefined) {
      onClose();
      changeValue(context, counter.id, sign * amount);
    }
  }

  return (
    <Sheet
      isVisible
      title="Change by an amount"
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Take away"
            icon={hasIcons ? faMinus : undefined}
            variant="tinted"
            onPress={() => submitAmount(-1)}
            style={styles.button}
          />
          <Button
            label="Add"
            icon={hasIcons ? faPlus : undefined}
            onPress={() => submitAmount(1)}
            style={styles.button}
          />
        </View>
      }>
      <IntegerField
        {...input.fieldProps}
        label="How many"
        isSigned={false}
        autoFocus
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SECTION_GAP},
  button: {flex: 1, paddingHorizontal: 4},
});
