import type { PageLoad } from '../../domain/page/pageLoad';
import type { PageViewHandle } from '../../services/browser/PageView';

/** The state of a tab that has a page view. */
export interface LivePage {
  readonly tabId: string;
  /** The React key of the view and the id of its message channel. A new id replaces the view. */
  viewId: string;
  /** `null` until the view has mounted. */
  view: PageViewHandle | null;
  /** The view is in `OffscreenPages`, because the Browser screen was covered when it was needed. */
  isOffscreen: boolean;
  load: PageLoad;
  /** Counts the loads that the app has requested. */
  requestCount: number;
  /** Orders the pages by their last use. */
  lastUseIndex: number;
  hasTypedText: boolean;
  /** The renderer has crashed since the app last requested a load. */
  hasCrashed: boolean;
  /** The user's last action, until one outgoing link consumes it. */
  gesture: 'touch' | 'loadRequest' | null;
}
