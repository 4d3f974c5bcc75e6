import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {EmptyState, StackScreen} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {ReplaceCodeSection} from './ReplaceCodeSection';
import {StoredRecoveryCode} from './StoredRecoveryCode';

export function LinkPhoneScreen() {
  const navigation = useNavigation();
  const secretHash = useStore(
    useAppContext().stores.account,
    ({device}) => device?.secretHash,
  );
  return (
    <StackScreen title="Another phone" onBack={navigation.goBack}>
      {secretHash ? (
        <>
          <StoredRecoveryCode secretHash={secretHash} />
          <ReplaceCodeSection />
        </>
      ) : (
        <EmptyState
          icon={faCloudArrowUp}
          title="Your code isn't ready yet"
          message="It appears here once this phone has connected to Countalong."
        />
      )}
    </StackScreen>
  );
}
