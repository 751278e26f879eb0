import type { RefObject } from 'react';
import type { PageViewEvent } from '../../../src/services/browser/PageView';
import { StandInView, type StandInViewProps } from '../../standIns/StandInView';

/** What dev/sites/public/bridge.js sends. */
type BridgeMessage =
  | { type: 'documentStarted' | 'navigationRequested'; url: string }
  | { type: 'documentLoaded'; title: string }
  | { type: 'viewEvent'; event: PageViewEvent };

interface PendingLoad {
  readonly frame: HTMLIFrameElement;
  readonly url: string;
  /** `undefined` for a new history entry. */
  readonly historyIndex?: number;
}

/** Loads each document in a new iframe and keeps its own history, because all iframes share the browser's. */
export class IframeNavigator extends StandInView {
  private frame?: HTMLIFrameElement;
  private pendingLoad?: PendingLoad;

  constructor(props: StandInViewProps, private readonly container: RefObject<HTMLElement | null>) {
    super(props);
  }

  /** Loads `initialUrl`. Returns the function that ends the session. */
  startSession(): () => void {
    const listener = (event: MessageEvent<BridgeMessage>) => this.handleMessage(event);
    window.addEventListener('message', listener);
    this.loadUrl(this.props.initialUrl);
    return () => window.removeEventListener('message', listener);
  }

  loadUrl(url: string, historyIndex?: number): void {
    this.stopLoading();
    const { startScript, endScript, userAgent } = this.props;
    const frame = document.createElement('iframe');
    // `name` is the only value that a cross-origin document can read before its own scripts run.
    Object.assign(frame, { src: url, name: JSON.stringify({ startScript, endScript, userAgent }) });
    frame.sandbox.value = 'allow-scripts allow-same-origin allow-forms';
    frame.style.cssText = 'position: absolute; width: 100%; height: 100%; border: 0; background: white; opacity: 0';
    const load = { frame, url, historyIndex };
    frame.addEventListener('load', () => this.finishWithoutBridge(load));
    this.pendingLoad = load;
    this.container.current?.prepend(frame);
    this.props.onEvent({ type: 'started', url });
  }

  stopLoading(): void {
    this.pendingLoad?.frame.remove();
    this.pendingLoad = undefined;
  }

  injectScript(script: string): void {
    this.frame?.contentWindow?.postMessage({ script }, '*');
  }

  private handleMessage({ source, data }: MessageEvent<BridgeMessage>): void {
    const { pendingLoad, props } = this;
    if (source === pendingLoad?.frame.contentWindow && data?.type === 'documentStarted') {
      if (data.url === pendingLoad.url || props.onNavigationRequest({ url: data.url, isTopFrame: true })) {
        this.commitDocument(pendingLoad, data.url);
      } else {
        this.stopLoading();
        props.onEvent({ type: 'progressed', progress: 1 });
      }
    } else if (source === this.frame?.contentWindow) {
      if (data?.type === 'viewEvent') {
        props.onEvent(data.event);
      } else if (data?.type === 'documentLoaded') {
        this.finishLoad(data.title);
      } else if (data?.type === 'navigationRequested') {
        this.navigateTo(data.url);
      }
    }
  }

  /** An iframe's load event also fires for an error page, so a second request tells whether the site answers. */
  private async finishWithoutBridge(load: PendingLoad): Promise<void> {
    if (load !== this.pendingLoad) {
      return;
    }
    const response = await fetch(load.url, { method: 'HEAD', mode: 'no-cors' }).catch(() => null);
    if (load !== this.pendingLoad) {
      return;
    }
    if (response) {
      this.commitDocument(load, load.url);
      this.finishLoad('');
    } else {
      this.stopLoading();
      this.props.onEvent({ type: 'failed', failure: navigator.onLine ? 'network' : 'offline', url: load.url });
    }
  }

  private commitDocument({ frame, historyIndex }: PendingLoad, url: string): void {
    this.frame?.remove();
    this.frame = Object.assign(frame, { title: url });
    this.pendingLoad = undefined;
    frame.style.opacity = '1';
    this.commitUrl(url, historyIndex);
    this.reportDetails('');
  }

  private finishLoad(title: string): void {
    this.reportDetails(title);
    if (!this.pendingLoad) {
      this.props.onEvent({ type: 'progressed', progress: 1 });
    }
  }
}
