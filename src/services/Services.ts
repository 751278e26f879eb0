import type { AgentServices } from './agent/AgentServices';
import type { LanguageModel, SystemModel } from './ai/LanguageModel';
import type { AuthService } from './auth/AuthService';
import type { Billing } from './billing/Billing';
import type { EntitlementService } from './billing/EntitlementService';
import type { PageViewComponent } from './browser/PageView';
import type { PlatformServices } from './platform/PlatformServices';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { ConfigTransport } from './sync/ConfigTransport';
import type { LibraryTransport } from './sync/LibraryTransport';

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

export interface FileService {
  /** Resolves to `null` if the user cancels. Reads no content, so the caller can check `byteCount` first. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `files` as UTF-8 and opens one system share sheet. Resolves to `false` if the user cancels. */
  shareFiles(files: readonly TextFile[], mimeType: string): Promise<boolean>;
}

export interface SharingService {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface CloudServices {
  readonly auth: AuthService;
  readonly libraryTransport: LibraryTransport;
  readonly configTransport: ConfigTransport;
  readonly entitlements: EntitlementService;
  readonly languageModel: LanguageModel;
}

/** Everything outside the app. An entry point passes it to `App`, and thunks receive it as their extra argument. */
export interface Services extends PlatformServices, AgentServices {
  readonly storage: KeyValueStorage;
  readonly files: FileService;
  readonly sharing: SharingService;
  readonly network: NetworkService;
  readonly PageView: PageViewComponent;
  readonly systemModel: SystemModel;
  readonly crashReporter: CrashReporter;
  /** `null` in a build without a store adapter. */
  readonly billing: Billing | null;
  /** The address of priority support, or `null` in a build without one. */
  readonly supportEmail: string | null;
  /** `null` in a build without Firebase settings. */
  readonly cloud: CloudServices | null;
}
