import { PageLayer } from './PageLayer';
import { useLiveTabIds } from './useLiveTabIds';

/**
 * Holds, invisibly, the pages that a workflow or an agent opens while another screen covers the Browser screen. It
 * belongs outside the navigator: react-native-screens takes a covered screen out of the window, and on iOS a new
 * WebView loads nothing until it is in one. Such a page loads again when the user opens its tab.
 */
export function OffscreenPages() {
  const tabIds = useLiveTabIds({ isOffscreen: true });
  return tabIds.map(tabId => <PageLayer key={tabId} tabId={tabId} isActive={false} />);
}
