import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setSnapshotProtected(isProtected: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PeekmarkSnapshot');
