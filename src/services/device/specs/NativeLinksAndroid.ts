import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Lists the installed browsers other than this app. */
  listOtherBrowsers(): Promise<{ packageName: string; isDefault: boolean }[]>;
  /** Resolves to `false` if the package does not accept `url`. */
  openInBrowser(url: string, packageName: string): Promise<boolean>;
  /** Empties the queue of received links. `onLinkQueued` starts with the first call. */
  takeLinks(): Promise<{ text: string; wasVisible: boolean }[]>;
  readonly onLinkQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('PeekmarkLinksAndroid');
