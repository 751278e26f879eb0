import type { Result } from '../result';
import type { Change } from './change';

export type LibraryFailure =
  | 'emptyUrl'
  | 'invalidUrl'
  | 'unsupportedScheme'
  | 'urlTooLong'
  | 'emptyName'
  | 'duplicateName'
  | 'builtInSource'
  | 'folderIntoItself'
  | 'tooDeep'
  /** A record or destination no longer exists; another phone may have deleted it. */
  | 'notFound'
  /** The library is already as requested, so there is nothing to commit or undo. */
  | 'unchanged';

export type PlanResult = Result<Change, LibraryFailure>;
