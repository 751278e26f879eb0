import { Linking } from 'react-native';
import { parseWebUrl } from '../../domain/url';
import type { IncomingLink, LinkService } from '../platform/LinkService';
import NativeLinksAndroid, { type Spec } from './specs/NativeLinksAndroid';

type PlatformLinks = Omit<LinkService, 'openInApp'>;

async function openInApp(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // `openURL` rejects, with no specific code, if no app handles the URL.
    return false;
  }
}

/** `Linking` would open this app when it is the default browser, ignore shared text, and repeat the launch URL. */
function createAndroidLinks(nativeLinks: Spec): PlatformLinks {
  return {
    async openInExternalBrowser(url) {
      const browsers = await nativeLinks.listOtherBrowsers();
      const browser = browsers.find(({ isDefault }) => isDefault) ?? browsers.at(0);
      return browser !== undefined && nativeLinks.openInBrowser(url, browser.packageName);
    },
    watchIncomingLinks(listener) {
      async function drainQueue() {
        const links = await nativeLinks.takeLinks();
        links.forEach(link => listener(link));
      }
      const subscription = nativeLinks.onLinkQueued(drainQueue);
      drainQueue();
      return () => subscription.remove();
    },
  };
}

/** Subscribes at once and queues, because `Linking` drops a URL that arrives while the app loads its stored state. */
function createIosLinks(): PlatformLinks {
  const queuedLinks: IncomingLink[] = [];
  let activeListener: ((link: IncomingLink) => void) | null = null;

  function receiveUrl(url: string): void {
    const link = { text: url, wasVisible: false };
    if (activeListener) {
      activeListener(link);
    } else {
      queuedLinks.push(link);
    }
  }

  Linking.getInitialURL().then(url => url && receiveUrl(url));
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    // The app cannot be the default browser on iOS, so a web URL always opens in another one.
    openInExternalBrowser: openInApp,
    watchIncomingLinks(listener) {
      activeListener = listener;
      queuedLinks.splice(0).forEach(link => listener(link));
      return () => {
        activeListener = null;
      };
    },
  };
}

export function createDeviceLinks(nativeLinks = NativeLinksAndroid): LinkService {
  const platformLinks = nativeLinks ? createAndroidLinks(nativeLinks) : createIosLinks();
  return {
    openInApp,
    watchIncomingLinks: platformLinks.watchIncomingLinks,
    async openInExternalBrowser(url) {
      const webUrl = parseWebUrl(url);
      // `href` is ASCII. A URL as the user wrote it may contain characters that iOS cannot parse.
      return webUrl !== undefined && platformLinks.openInExternalBrowser(webUrl.href);
    },
  };
}
