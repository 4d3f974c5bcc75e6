import {utf8ToBytes} from '@noble/hashes/utils.js';
import Share from 'react-native-share';
import type {ShareSheet} from '../system';
import {encodeBase64} from './base64';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareFile({fileName, mimeType, content}) {
    // The singular `filename` gets a second extension on Android; `filenames` does not.
    await Share.open({
      urls: [`data:${mimeType};base64,${encodeBase64(utf8ToBytes(content))}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
