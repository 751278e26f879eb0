/** What another app, the widget or a notification sent. */
export interface IncomingLink {
  /** A URL or shared text, not validated. */
  readonly text: string;
  /** Whether the window was on screen, and not floating, before the link arrived. Always `false` on iOS. */
  readonly wasVisible: boolean;
}

export interface LinkService {
  /** Opens an http or https `url` in another browser. Resolves to `false` if there is none. */
  openInExternalBrowser(url: string): Promise<boolean>;
  /** Opens a `url` such as `mailto:` or `tel:` in the app for its scheme. Resolves to `false` if there is none. */
  openInApp(url: string): Promise<boolean>;
  /**
   * Calls `listener` once for each link, including those that arrived while nothing was listening. Returns the
   * unsubscribe function.
   */
  watchIncomingLinks(listener: (link: IncomingLink) => void): () => void;
}
