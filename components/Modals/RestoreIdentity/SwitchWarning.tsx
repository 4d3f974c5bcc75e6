import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {describeSwitchLoss} from '../../../lib/Services/identitySwitchService';
import {Notice} from '../../Controls';
import {useCounterEntries} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

export function SwitchWarning() {
  const context = useAppContext();
  const navigation = useNavigation();
  // `describeSwitchLoss` reads these stores.
  useCounterEntries();
  useStore(context.stores.account);
  const message = describeSwitchLoss(context);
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
