import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from '../Hooks/useAppContext';

/** Opens the screens that services ask for: a counter, a pending invite, the Pro prompt. */
export function NavigationRequests() {
  const navigation = useNavigation();
  const {overlays, preferences} = useAppContext().stores;
  const counterId = useStore(overlays, state => state.requestedCounterId);
  const proPrompt = useStore(overlays, state => state.proPrompt);
  const token = useStore(preferences, state => state.pendingInviteToken);

  useEffect(() => {
    if (counterId) {
      overlays.setState({requestedCounterId: null});
      navigation.navigate('Counter', {counterId});
    }
  }, [navigation, overlays, counterId]);

  useEffect(() => {
    if (token) {
      navigation.navigate('Invite', {token});
    }
  }, [navigation, token]);

  useEffect(() => {
    if (proPrompt) {
      navigation.navigate('Pro');
    }
  }, [navigation, proPrompt]);

  return null;
}
