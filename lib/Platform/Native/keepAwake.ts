import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from '../system';

export const keepAwake: KeepAwake = {
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
