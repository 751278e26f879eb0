import { cleanTitle } from '../library/titles';
import { truncateText } from '../unicode';
import { hasPermittedHost, hasSameOrigin, parsePageUrl } from './navigationPolicy';

export const MAX_PAGE_TITLE_LENGTH = 300;

/** Both WebView engines report this progress until the server responds. */
const INITIAL_PROGRESS = 0.1;

export type NetworkFailure = 'offline' | 'hostNotFound' | 'certificate' | 'timeout' | 'network';

/**
 * `stopped`: the load ended with no document and no error, as a download or a redirect to another app does.
 * `redirectBlocked`: the page of a restricted tab tried to leave its host.
 */
export type LoadFailure = NetworkFailure | 'stopped' | 'blocked' | 'redirectBlocked' | 'crashed';

export type LoadEvent =
  /** The top frame sent a request. */
  | { type: 'started'; url: string }
  /** The top frame now displays the document at `url`. */
  | { type: 'committed'; url: string }
  | { type: 'detailsChanged'; title: string; canGoBack: boolean; canGoForward: boolean }
  /** A `progress` of 1 ends the load, whether or not it committed. */
  | { type: 'progressed'; progress: number }
  | { type: 'failed'; failure: LoadFailure; url?: string };

export interface PageLoad {
  /** The URL of the committed document. */
  readonly documentUrl: string | null;
  /**
   * The URL for the address bar: `documentUrl` if `isCommitted`, otherwise the URL that the app requested or that
   * failed. A navigation that the page starts changes it only when it commits or fails.
   */
  readonly url: string;
  /** If `false`, the document must be covered, or it would appear under another site's address. */
  readonly isCommitted: boolean;
  /** The URL of the request that has had no response yet. */
  readonly pendingUrl: string | null;
  readonly title: string;
  readonly progress: number;
  readonly failure: LoadFailure | null;
  /** The target of the redirect if `failure` is `redirectBlocked`. */
  readonly redirectUrl: string | null;
  readonly canGoBack: boolean;
  readonly canGoForward: boolean;
}

/** Returns the state of a new page view that is loading `url`. */
export function createPageLoad(url: string): PageLoad {
  return { ...getRequestFields(url), documentUrl: null, title: '', canGoBack: false, canGoForward: false };
}

function getRequestFields(url: string) {
  return { url, pendingUrl: url, isCommitted: false, progress: INITIAL_PROGRESS, failure: null, redirectUrl: null };
}

/** Returns the state after the app has asked for `url`. A reload leaves the document uncovered. */
export function startAppRequest(load: PageLoad, url: string): PageLoad {
  return { ...load, ...getRequestFields(url), isCommitted: load.isCommitted && url === load.url };
}

/** Returns the state after the user has stopped the load or left its error page. */
export function restoreDocument(load: PageLoad): PageLoad {
  return load.documentUrl === null
    ? failLoad(load, 'stopped')
    : {
        ...load,
        url: load.documentUrl,
        isCommitted: true,
        pendingUrl: null,
        progress: 1,
        failure: null,
        redirectUrl: null,
      };
}

/** Whether the document of another URL lies under the cover or the error page. */
export function hasCoveredDocument(load: PageLoad): boolean {
  return load.documentUrl !== null && load.documentUrl !== load.url;
}

/** Whether `url` is a web page on a host other than that of the requested URL and that of the document. */
export function isOnOtherHost(load: PageLoad, url: string): boolean {
  const permittedUrls = [load.url, load.documentUrl ?? load.url];
  return parsePageUrl(url) !== undefined && !permittedUrls.some(permittedUrl => hasPermittedHost(url, permittedUrl));
}

/** Returns the state after the app has refused to follow the page to `redirectUrl`. The first target stays. */
export function blockRedirect(load: PageLoad, redirectUrl: string): PageLoad {
  return { ...failLoad(load, 'redirectBlocked'), redirectUrl: load.redirectUrl ?? redirectUrl };
}

/** A view loads `url` when it mounts, so a page that must not load again by itself has none. */
export function needsView({ failure, documentUrl }: PageLoad): boolean {
  return failure !== 'crashed' && !(failure === 'redirectBlocked' && documentUrl === null);
}

export function applyLoadEvent(load: PageLoad, event: LoadEvent): PageLoad {
  // The remaining events of the refused load must not replace its error page.
  if (load.failure === 'redirectBlocked') {
    return load;
  }
  switch (event.type) {
    case 'started':
      return load.failure || isFragmentNavigation(load, event.url)
        ? load
        : { ...load, pendingUrl: event.url, progress: INITIAL_PROGRESS };
    case 'committed':
      return commitDocument(load, event.url);
    case 'detailsChanged': {
      const title = cleanTitle(truncateText(event.title, MAX_PAGE_TITLE_LENGTH));
      return { ...load, title, canGoBack: event.canGoBack, canGoForward: event.canGoForward };
    }
    case 'progressed':
      return load.failure ? load : updateProgress(load, event.progress);
    case 'failed':
      return failLoad(load, event.failure, event.url);
  }
}

function isFragmentNavigation({ documentUrl }: PageLoad, url: string): boolean {
  return url.includes('#') && url.split('#', 1)[0] === documentUrl?.split('#', 1)[0];
}

function commitDocument(load: PageLoad, committedUrl: string): PageLoad {
  const url = parsePageUrl(committedUrl)?.href;
  if (url === undefined) {
    return failLoad({ ...load, documentUrl: null }, load.failure ?? 'blocked');
  }
  // Android commits its own error page after a network failure.
  const hasNetworkFailure = load.failure !== null && load.failure !== 'stopped' && load.failure !== 'blocked';
  if (hasNetworkFailure || isFromOutgoingDocument(load, url)) {
    return { ...load, documentUrl: url, url: load.isCommitted ? url : load.url };
  }
  const title = url === load.documentUrl ? load.title : '';
  return { ...load, documentUrl: url, url, title, isCommitted: true, pendingUrl: null, failure: null };
}

/** Whether `url` comes from the History API of a document that a request to another host is about to replace. */
function isFromOutgoingDocument({ documentUrl, pendingUrl }: PageLoad, url: string): boolean {
  return pendingUrl !== null && hasSameOrigin(url, documentUrl) && !hasSameOrigin(url, pendingUrl);
}

function updateProgress(load: PageLoad, progress: number): PageLoad {
  if (progress === 1 && !load.isCommitted) {
    return failLoad(load, 'stopped');
  }
  return { ...load, progress, pendingUrl: progress > INITIAL_PROGRESS ? null : load.pendingUrl };
}

function failLoad(load: PageLoad, failure: LoadFailure, failedUrl = load.url): PageLoad {
  const url = parsePageUrl(failedUrl)?.href ?? load.url;
  return { ...load, url, failure, isCommitted: false, pendingUrl: null, progress: 1 };
}
