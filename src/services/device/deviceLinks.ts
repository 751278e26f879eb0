import { Linking } from 'react-native';
import { parseWebUrl } from '../../domain/url';
import type { LinkService } from '../Services';

export function createDeviceLinks(): LinkService {
  return {
    async openInExternalBrowser(url) {
      const webUrl = parseWebUrl(url);
      if (webUrl === undefined) {
        return false;
      }
      try {
        // `href` is ASCII. A URL as the user wrote it may contain characters that iOS cannot parse.
        await Linking.openURL(webUrl.href);
        return true;
      } catch {
        // `openURL` rejects, with no specific code, if no app handles the URL.
        return false;
      }
    },
  };
}
