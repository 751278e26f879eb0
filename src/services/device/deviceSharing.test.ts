import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { createDeviceSharing } from './deviceSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copyText writes to the clipboard', () => {
  createDeviceSharing().copyText('https://example.com/');

  expect(Clipboard.setString).toHaveBeenCalledWith('https://example.com/');
});

test('shareText passes the text as the message, the only field that Android shares', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceSharing().shareText('https://example.com/');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://example.com/' });
});
