import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlusMinus} from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {requestValueReset} from '../../../../lib/Services/operationService';
import {useAppContext} from '../../../Hooks/useAppContext';
import {AmountSheet} from './AmountSheet';
import {HeroAction} from './HeroAction';
import {SetValueSheet} from './SetValueSheet';

interface Props {
  counter: UpDownInfo;
}

export function UpDownActions({counter}: Props) {
  const context = useAppContext();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'value' | 'amount' | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <View style={styles.actions}>
      <HeroAction
        label="Reset"
        icon={faArrowRotateLeft}
        onPress={() => requestValueReset(context, counter)}
      />
      <HeroAction
        label="Set value"
        icon={faPen}
        onPress={() => setSheet('value')}
      />
      <HeroAction
        label="Amount"
        icon={faPlusMinus}
        onPress={() => setSheet('amount')}
      />
      <HeroAction
        label="Clicker"
        icon={faExpand}
        onPress={() => navigation.navigate('Clicker', {counterId: counter.id})}
      />
      {sheet === 'value' && (
        <SetValueSheet counter={counter} onClose={closeSheet} />
      )}
      {sheet === 'amount' && (
        <AmountSheet counter={counter} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginBottom: -4},
});
