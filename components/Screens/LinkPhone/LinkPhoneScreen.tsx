import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLifeRing} from '@fortawesome/free-solid-svg-icons/faLifeRing';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faUserLock} from '@fortawesome/free-solid-svg-icons/faUserLock';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {
  Button,
  Card,
  EmptyState,
  FeatureRow,
  LoadingState,
  StackScreen,
} from '../../Controls';
import {RecoveryCodeView} from './RecoveryCodeView';
import {ReplaceCodeSection} from './ReplaceCodeSection';
import {useRecoveryCode} from './useRecoveryCode';

export function LinkPhoneScreen() {
  const navigation = useNavigation();
  const {state, retryRead} = useRecoveryCode();
  const isRegistered = !['loading', 'unregistered'].includes(state.status);
  return (
    <StackScreen title="Use on another phone" onBack={navigation.goBack}>
      {state.status === 'loading' && (
        <LoadingState label="Getting your code…" />
      )}
      {state.status === 'unregistered' && (
        <EmptyState
          icon={faCloudArrowUp}
          title="Your code isn't ready yet"
          message="It appears here once this phone has connected to Countalong."
        />
      )}
      {state.status === 'unreadable' && (
        <EmptyState
          icon={faKey}
          title="Can't read your code"
          message={getFailureMessage('keychain_unavailable')}>
          <Button label="Try again" onPress={retryRead} />
        </EmptyState>
      )}
      {state.status === 'missing' && (
        <EmptyState
          icon={faKey}
          title="Your code isn't on this phone"
          message="A copy that you saved still works. To get a new code, tap “Sign out other phones”."
        />
      )}
      {state.status === 'found' && (
        <>
          <RecoveryCodeView code={state.code} />
          <Card isPadded style={styles.explanation}>
            <FeatureRow
              icon={faMobileScreen}
              title="Add a phone"
              description="On that phone, tap “I already use Countalong” and scan this code. Both stay in sync."
            />
            <FeatureRow
              icon={faLifeRing}
              title="Keep a copy"
              description="It brings back your counters, reminders and Pro. We can't recover it for you."
            />
            <FeatureRow
              icon={faUserLock}
              title="Keep it to yourself"
              description="Anyone who has it can act as you. To share a counter, send an invite."
            />
          </Card>
        </>
      )}
      {isRegistered && <ReplaceCodeSection />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  explanation: {gap: 14},
});
