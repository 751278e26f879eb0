import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type KeyBinding = {
  /** What `onCombo` reports when the keys are pressed. */
  combo: string;
  /** The name of a `KeyEvent` key code on Android; a `UIKeyCommand` input, or the name of its constant, on iOS. */
  key: string;
  /** A `KeyEvent` meta state on Android; `UIKeyModifierFlags` on iOS. */
  modifierMask: number;
};

export interface Spec extends TurboModule {
  /** Replaces the bindings. The events start with the first call. */
  setKeyBindings(bindings: KeyBinding[]): void;
  readonly onCombo: CodegenTypes.EventEmitter<string>;
  readonly onKeyActivity: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PeekmarkKeyboard');
