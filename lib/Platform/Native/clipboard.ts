import Clipboard from '@react-native-clipboard/clipboard';
import type {ClipboardAccess} from '../system';

export const clipboard: ClipboardAccess = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};
