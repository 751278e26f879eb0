import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type Display = { id: string; width: number; height: number };

/** The edges are in pixels. */
type WindowBounds = { display: Display; left: number; top: number; right: number; bottom: number };

export interface Spec extends TurboModule {
  hasPictureInPicture(): boolean;
  hide(): void;
  setLaunchPlan(planJson: string): void;
  /** `onFloatingChanged` starts with the first call. */
  setFloatsOnLeave(floatsOnLeave: boolean): void;
  /** `onDisplaysChanged` starts with the first call. */
  listDisplays(): Promise<Display[]>;
  getWindowBounds(): Promise<WindowBounds | null>;
  readonly onFloatingChanged: CodegenTypes.EventEmitter<boolean>;
  readonly onDisplaysChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('PeekmarkWindowAndroid');
