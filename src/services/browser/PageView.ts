import type { ComponentType, Ref } from 'react';
import type { NavigationRequest } from '../../domain/page/navigationPolicy';
import type { LoadEvent } from '../../domain/page/pageLoad';

export type PageViewEvent =
  | LoadEvent
  /** The renderer process ended. The view cannot be used again. */
  | { type: 'crashed' }
  /** The platform saw a touch or a click, so a page cannot forge this event. */
  | { type: 'touched' }
  /** `target="_blank"` or `window.open`. */
  | { type: 'windowRequested'; url: string }
  /** `url` answered with status 401. The view still displays the response. */
  | { type: 'authenticationRequired'; url: string }
  /** Any frame can send any `data`. */
  | { type: 'messageReceived'; data: string };

export interface PageViewHandle {
  loadUrl(url: string): void;
  reload(): void;
  stopLoading(): void;
  goBack(): void;
  goForward(): void;
  /** Runs `script` in the top frame. */
  injectScript(script: string): void;
}

export interface PageViewProps {
  ref: Ref<PageViewHandle>;
  /** Loaded on mounting. A later value is ignored. */
  initialUrl: string;
  /** Applies from the next load. */
  userAgent?: string;
  /** Runs in the top frame when a document starts. */
  startScript: string;
  /** Runs when a document has loaded: in every frame on iOS, and in the top frame on Android. */
  endScript: string;
  /** Returns whether the view may load the request. */
  onNavigationRequest(request: NavigationRequest): boolean;
  onEvent(event: PageViewEvent): void;
}

/** Displays one web page and fills its parent. It reports what happens and decides nothing. */
export type PageViewComponent = ComponentType<PageViewProps>;
