import { formatHostPattern } from '../domain/browser/routingPattern';
import { isolateLeftToRight } from './bidi';

export function getPatternLabel(pattern: string): string {
  return isolateLeftToRight(formatHostPattern(pattern));
}
