import type { NavigationRequest } from '../../domain/page/navigationPolicy';
import type { LoadEvent } from '../../domain/page/pageLoad';

/** The fields that react-native-webview's events share. */
export interface NativeState {
  readonly url: string;
  /** Android sends `null` before the first document. */
  readonly title: string | null;
  readonly loading: boolean;
  readonly canGoBack: boolean;
  readonly canGoForward: boolean;
}

export interface NativeError extends NativeState {
  readonly code: number;
  readonly description: string;
}

/** Android sends only `url`. */
interface NativeRequest {
  readonly url: string;
  readonly isTopFrame: boolean;
  readonly navigationType: string;
}

/** Turns one platform's WebView events into `LoadEvent`s. The same event means different things on each platform. */
export interface EventTranslator {
  /** The app is about to load a URL itself. */
  onAppRequest?(): void;
  onShouldStartLoad(request: NativeRequest): boolean;
  onLoadStart?(event: NativeState): void;
  onLoadProgress(event: NativeState & { readonly progress: number }): void;
  onLoad?(event: NativeState): void;
  onError(event: NativeError): void;
  onSubResourceError?(event: NativeError): void;
  /** Receives the message event of `DOCUMENT_SIGNAL`. */
  onDocumentSignal(event: NativeState): void;
}

export interface TranslatorHost {
  canLoad(request: NavigationRequest): boolean;
  emitEvent(event: LoadEvent): void;
  goBack(): void;
}

export function createDetailsEvent({ title, canGoBack, canGoForward }: NativeState): LoadEvent {
  return { type: 'detailsChanged', title: title ?? '', canGoBack, canGoForward };
}
