import {Linking} from 'react-native';
import type {Links} from '../system';

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
