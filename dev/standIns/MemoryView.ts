import {
  MAX_PAGE_TEXT_LENGTH,
  type PageMessage,
  type TextQuery,
  type TextReply,
} from '../../src/domain/page/pageMessage';
import { getDisplayHost } from '../../src/domain/url';
import type { PageViewEvent } from '../../src/services/browser/PageView';
import { StandInView, type StandInViewProps } from './StandInView';

export interface MemorySite {
  /** Defaults to the host. */
  title?: string;
  text?: string;
  selection?: string;
  /** A selector that is not listed matches nothing. `null` marks an invalid selector. */
  textBySelector?: Record<string, string | null>;
  redirectUrl?: string;
  /** `stall` never responds. `partial` commits and never finishes. `frozen` loads and runs no script. */
  response?: 'fail' | 'stall' | 'partial' | 'frozen';
}

/** Simulates one WebView. Each load takes one microtask. */
export class MemoryView extends StandInView {
  readonly injectedScripts: string[] = [];
  private loadCount = 0;

  constructor(
    props: StandInViewProps,
    private readonly network: { getSite(url: string): MemorySite; loadedUrls: string[] },
  ) {
    super(props);
  }

  async loadUrl(url: string, historyIndex?: number): Promise<void> {
    const loadIndex = ++this.loadCount;
    this.network.loadedUrls.push(url);
    await Promise.resolve();
    if (loadIndex !== this.loadCount) {
      return;
    }
    const { title = getDisplayHost(url), redirectUrl, response } = this.network.getSite(url);
    this.emit({ type: 'started', url });
    if (response === 'stall') {
      return;
    }
    if (response === 'fail') {
      this.emit({ type: 'failed', failure: 'network', url });
    } else if (redirectUrl) {
      this.navigateTo(redirectUrl);
    } else {
      this.commitUrl(url, historyIndex);
      this.reportDetails(title);
    }
    if (loadIndex === this.loadCount && response !== 'partial') {
      this.emit({ type: 'progressed', progress: 1 });
    }
  }

  stopLoading(): void {
    this.loadCount += 1;
  }

  injectScript(script: string): void {
    this.injectedScripts.push(script);
    const request = /const request = (.*);/.exec(script)?.[1];
    const site = this.network.getSite(this.url);
    if (request && site.response !== 'frozen') {
      this.sendMessage(answerTextRequest(site, JSON.parse(request)));
    }
  }

  emit(event: PageViewEvent): void {
    this.props.onEvent(event);
  }

  /** Sends `message` as the top frame does. */
  sendMessage(message: PageMessage): void {
    const channelId = /channelId: "(.*?)"/.exec(this.props.startScript)?.[1];
    this.emit({ type: 'messageReceived', data: JSON.stringify({ channelId, message }) });
  }

  tapLink(url: string): void {
    this.emit({ type: 'touched' });
    this.navigateTo(url);
  }

  openWindow(url: string): void {
    this.emit({ type: 'touched' });
    this.emit({ type: 'windowRequested', url });
  }

  longPressLink(url: string, title = ''): void {
    this.emit({ type: 'touched' });
    this.sendMessage({ type: 'backgroundLink', url, title });
  }
}

function answerTextRequest(site: MemorySite, { requestId, query }: { requestId: string; query: TextQuery }): TextReply {
  const textBySource = { main: site.text ?? '', selection: site.selection ?? '' };
  const text = 'selector' in query ? site.textBySelector?.[query.selector] : textBySource[query.source];
  return typeof text === 'string'
    ? { type: 'textRead', requestId, text: text.slice(0, MAX_PAGE_TEXT_LENGTH + 1) }
    : { type: 'textFailed', requestId, failure: text === null ? 'invalidSelector' : 'noMatch' };
}
