import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import {describeSwitchLoss} from '../../../lib/Services/identitySwitchService';
import {countUnsentOperations} from '../../../lib/Services/localIdentityService';
import {Notice} from '../../Controls';
import {useCounterEntries} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAsyncValue} from '../../Hooks/useAsyncValue';

export function SwitchWarning() {
  const context = useAppContext();
  const navigation = useNavigation();
  // `describeSwitchLoss` reads these stores.
  useCounterEntries();
  useStore(context.stores.account);
  const {result} = useAsyncValue(
    useCallback(() => countUnsentOperations(context), [context]),
  );
  const message = describeSwitchLoss(context, result?.isOk ? result.value : 0);
  return (
    message && (
      <Notice
        tone="warning"
        title="Another code replaces what is here"
        message={message}
        actions={[
          {
            label: "Save this phone's code",
            onPress: () => navigation.navigate('LinkPhone'),
          },
        ]}
      />
    )
  );
}
