import type { PageViewHandle, PageViewProps } from '../../src/services/browser/PageView';

export type StandInViewProps = Omit<PageViewProps, 'ref'>;

/** The back and forward history of a stand-in for the WebView. A subclass loads the documents. */
export abstract class StandInView implements PageViewHandle {
  private history: string[] = [];
  private historyIndex = -1;

  constructor(public props: StandInViewProps) {}

  /** `historyIndex` is the entry to load again, or `undefined` for a new entry. It must reach `commitUrl`. */
  abstract loadUrl(url: string, historyIndex?: number): void;
  abstract stopLoading(): void;
  abstract injectScript(script: string): void;

  get url(): string {
    return this.history[this.historyIndex] ?? this.props.initialUrl;
  }

  reload(): void {
    this.traverseHistory(0);
  }

  goBack(): void {
    this.traverseHistory(-1);
  }

  goForward(): void {
    this.traverseHistory(1);
  }

  /** Navigates as a link, a script or a redirect does: only if the app allows it. */
  navigateTo(url: string): void {
    if (this.props.onNavigationRequest({ url, isTopFrame: true })) {
      this.loadUrl(url);
    }
  }

  protected commitUrl(url: string, historyIndex: number | undefined): void {
    if (historyIndex === undefined) {
      this.history = [...this.history.slice(0, this.historyIndex + 1), url];
    }
    this.historyIndex = historyIndex ?? this.history.length - 1;
    this.props.onEvent({ type: 'committed', url });
  }

  protected reportDetails(title: string): void {
    const canGoForward = this.historyIndex < this.history.length - 1;
    this.props.onEvent({ type: 'detailsChanged', title, canGoBack: this.historyIndex > 0, canGoForward });
  }

  private traverseHistory(offset: number): void {
    this.loadUrl(this.history[this.historyIndex + offset], this.historyIndex + offset);
  }
}
