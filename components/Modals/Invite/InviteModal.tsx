import {useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import type {InvitePreview} from '../../../lib/Domain/callables';
import {callServer, requestSignIn} from '../../../lib/Services/actionService';
import {acceptInvite} from '../../../lib/Services/inviteService';
import {closeInvite} from '../../../lib/Services/linkService';
import type {ScreenProps} from '../../../types/navigation';
import {Button, LoadingState, ModalScreen} from '../../Controls';
import {useIsSignedIn} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';
import {useAsyncValue} from '../../Hooks/useAsyncValue';
import {InviteDetails} from './InviteDetails';
import {InviteFailure} from './InviteFailure';

function getJoinLabel({isMember, isFull}: InvitePreview): string {
  if (isMember) {
    return 'Open counter';
  }
  return isFull ? 'Try again' : 'Join';
}

type Props = ScreenProps<'Invite'>;

export function InviteModal({navigation, route}: Props) {
  const {token} = route.params;
  const context = useAppContext();
  const isSignedIn = useIsSignedIn();
  const [isJoining, runTask] = useBusyTask();
  const {result, reloadValue} = useAsyncValue(
    useCallback(
      () => callServer(context, 'getInvitePreview', {token}),
      [context, token],
    ),
  );
  // Only leaving this screen discards the invite; a restart or a failed sign-in does not.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => closeInvite(context, token)),
    [context, navigation, token],
  );

  async function joinCounter() {
    const joined = await runTask(() => acceptInvite(context, token));
    if (!joined.isOk) {
      reloadValue();
    } else if (navigation.isFocused()) {
      navigation.replace('Counter', joined.value);
    }
  }

  function retryLoading() {
    if (!isSignedIn) {
      requestSignIn(context);
    }
    reloadValue();
  }

  return (
    <ModalScreen
      leftAction={{label: 'Not now', onPress: navigation.goBack}}
      contentStyle={styles.content}
      footer={
        result?.isOk && (
          <Button
            label={getJoinLabel(result.value)}
            isBusy={isJoining}
            onPress={joinCounter}
          />
        )
      }>
      {!result && <LoadingState label="Opening your invite" />}
      {result?.isOk === true && <InviteDetails preview={result.value} />}
      {result?.isOk === false && (
        <InviteFailure
          reason={result.reason}
          onRetry={retryLoading}
          onClose={navigation.goBack}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingBottom: 64},
});
