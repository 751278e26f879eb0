import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** Keeps the user signed in across launches, in a database apart from the app's own keys. */
export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('peekmark-auth'));
}
