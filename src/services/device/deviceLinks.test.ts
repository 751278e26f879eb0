import { Linking } from 'react-native';
import { createDeviceLinks } from './deviceLinks';

const links = createDeviceLinks();

beforeEach(() => Linking.openURL.mockReset());

test('opens the ASCII form of a web URL', async () => {
  expect(await links.openInExternalBrowser('HTTPS://bücher.example/a b')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('https://xn--bcher-kva.example/a%20b');
});

test('does not open another scheme', async () => {
  expect(await links.openInExternalBrowser('mailto:reader@example.com')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('resolves to false when no browser is installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await links.openInExternalBrowser('https://example.com/')).toBe(false);
});
