import type { Account } from '../../src/services/auth/AuthService';
import type { LogEntry } from '../../src/services/sync/LibraryTransport';
import { createMemoryConfig, type MemoryConfig } from './memoryConfig';
import { createMemoryEntitlements, type MemoryEntitlements } from './memoryEntitlements';

export interface MemoryLog {
  readonly entries: LogEntry[];
  /** By `<changeId>/<partIndex>`. */
  readonly parts: Map<string, unknown>;
  /** Each is called after entries are appended or removed. */
  readonly listeners: Set<() => void>;
}

/** The accounts and change logs that the phones of a test share. */
export interface MemoryServer {
  readonly accountsByEmail: Map<string, { account: Account; password: string }>;
  /** The documents that the phones have written, and the entries and parts that they have read. */
  readonly usage: { writeCount: number; entryReadCount: number; partReadCount: number };
  readonly entitlements: MemoryEntitlements;
  readonly config: MemoryConfig;
  addAccount(email: string, password: string): Account;
  /** Erases the log too. As with Firebase, other phones stay signed in until they refresh their session. */
  deleteAccount(account: Account): void;
  getLog(uid: string): MemoryLog;
  /** Appends `fields` as they are, so a test can add a malformed entry. */
  appendEntry(uid: string, changeId: string, fields: object): void;
  /** Keeps the first `entryCount` entries and their parts, as restoring a backup does. */
  truncateLog(uid: string, entryCount: number): void;
}

export function createMemoryServer(): MemoryServer {
  const accountsByEmail: MemoryServer['accountsByEmail'] = new Map();
  const logsByUid = new Map<string, MemoryLog>();
  const entitlements = createMemoryEntitlements();
  let createdAccountCount = 0;

  function getLog(uid: string): MemoryLog {
    const log = logsByUid.get(uid) ?? { entries: [], parts: new Map(), listeners: new Set() };
    logsByUid.set(uid, log);
    return log;
  }

  function truncateLog(uid: string, entryCount: number): void {
    const { entries, parts, listeners } = getLog(uid);
    entries.splice(entryCount);
    Array.from(parts.keys())
      .filter(key => !entries.some(entry => key.startsWith(`${entry.changeId}/`)))
      .forEach(key => parts.delete(key));
    listeners.forEach(listener => listener());
  }

  return {
    accountsByEmail,
    usage: { writeCount: 0, entryReadCount: 0, partReadCount: 0 },
    entitlements,
    config: createMemoryConfig(entitlements.isPro),
    getLog,
    truncateLog,
    addAccount(email, password) {
      const account = { uid: `uid-${++createdAccountCount}`, email };
      accountsByEmail.set(email, { account, password });
      return account;
    },
    deleteAccount({ uid, email }) {
      accountsByEmail.delete(email);
      truncateLog(uid, 0);
    },
    appendEntry(uid, changeId, fields) {
      const { entries, listeners } = getLog(uid);
      const sequence = entries.length + 1;
      entries.push({ changeId, sequence, data: { ...fields, sequence } });
      listeners.forEach(listener => listener());
    },
  };
}
