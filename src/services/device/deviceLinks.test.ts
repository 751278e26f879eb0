import { Linking } from 'react-native';
import { createEmitter } from '../../../dev/standIns/emitter';
import { waitUntil } from '../../../tests/support/waitUntil';
import { createDeviceLinks } from './deviceLinks';

function collectTexts(links) {
  const texts = [];
  const unsubscribe = links.watchIncomingLinks(link => texts.push(link.text));
  return { texts, unsubscribe };
}

describe('on Android', () => {
  function createNativeLinks(browsers = []) {
    const queuedLinks = [];
    const emitter = createEmitter();
    return {
      listOtherBrowsers: async () => browsers,
      openInBrowser: jest.fn(async () => true),
      takeLinks: async () => queuedLinks.splice(0),
      onLinkQueued: listener => ({ remove: emitter.subscribe(listener) }),
      queueLink(text) {
        queuedLinks.push({ text, wasVisible: false });
        emitter.emit();
      },
    };
  }

  test.each([
    ['the default browser', true, 'org.second'],
    ['the first other browser if this app is the default', false, 'org.first'],
  ])('a web URL opens in %s', async (_, isSecondDefault, expectedPackageName) => {
    const nativeLinks = createNativeLinks([
      { packageName: 'org.first', isDefault: false },
      { packageName: 'org.second', isDefault: isSecondDefault },
    ]);

    expect(await createDeviceLinks(nativeLinks).openInExternalBrowser('https://a.example/')).toBe(true);
    expect(nativeLinks.openInBrowser).toHaveBeenCalledWith('https://a.example/', expectedPackageName);
  });

  test('opening fails if there is no other browser', async () => {
    expect(await createDeviceLinks(createNativeLinks()).openInExternalBrowser('https://a.example/')).toBe(false);
  });

  test('the launch link and later links are each delivered once', async () => {
    const nativeLinks = createNativeLinks();
    nativeLinks.queueLink('launch');

    const { texts } = collectTexts(createDeviceLinks(nativeLinks));
    nativeLinks.queueLink('later');

    await waitUntil(() => texts.includes('later'));
    expect(texts).toEqual(['launch', 'later']);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Linking.openURL.mockReset();
    Linking.getInitialURL.mockResolvedValue('launch');
  });

  test('a web URL opens in its ASCII form', async () => {
    expect(await createDeviceLinks(null).openInExternalBrowser('HTTPS://bücher.example/a b')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('https://xn--bcher-kva.example/a%20b');
  });

  test('another scheme does not open in a browser', async () => {
    expect(await createDeviceLinks(null).openInExternalBrowser('mailto:reader@example.com')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('opening fails if no app handles the scheme', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await createDeviceLinks(null).openInApp('tel:5550100')).toBe(false);
  });

  test('a URL that arrives before the app listens is kept', () => {
    const links = createDeviceLinks(null);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'early' });

    expect(collectTexts(links).texts).toEqual(['early']);
  });

  test('the launch URL is not repeated for a later listener', async () => {
    const links = createDeviceLinks(null);
    const { texts, unsubscribe } = collectTexts(links);
    await waitUntil(() => texts.includes('launch'));

    unsubscribe();

    expect(collectTexts(links).texts).toEqual([]);
  });
});
