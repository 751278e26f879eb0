import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It is unique but not secret: its source is `Math.random`. */
export function createId(): string {
  return uuid.v4();
}
