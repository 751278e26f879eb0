import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { SharingService } from '../Services';

export function createDeviceSharing(): SharingService {
  return {
    copyText: text => Clipboard.setString(text),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
