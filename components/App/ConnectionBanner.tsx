import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useIsFocused} from '@react-navigation/native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {getFailureMessage} from '../../lib/Helpers/failureHelper';
import {requestSignIn} from '../../lib/Services/actionService';
import {Notice} from '../Controls';
import {useIsOffline} from '../Hooks/storeHooks';
import {useAppContext} from '../Hooks/useAppContext';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Says why the app is not syncing; renders nothing while it is. */
export function ConnectionBanner({style}: Props) {
  const context = useAppContext();
  const status = useStore(context.stores.session, state => state.status);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  if (status === 'refused' || status === 'sign_up_limit_exceeded') {
    return (
      <Notice
        tone="danger"
        message={getFailureMessage(
          status === 'refused' ? 'sign_in_refused' : status,
        )}
        actions={[{label: 'Try again', onPress: () => requestSignIn(context)}]}
        isAnnounced={isFocused}
        style={style}
      />
    );
  }
  return isOffline ? (
    <Notice
      tone="warning"
      icon={faCloudArrowUp}
      message="You're offline. Taps are saved and sent later."
      isAnnounced={isFocused}
      style={style}
    />
  ) : null;
}
