import { createFailure, createSuccess } from '../../src/domain/result';
import type { Entitlement } from '../../src/domain/tier';
import type { EntitlementService } from '../../src/services/billing/EntitlementService';
import type { AuthService } from '../../src/services/auth/AuthService';
import type { MemoryNetwork } from './memoryNetwork';
import { createTestReceipt, getTestPurchaseExpiry, isTestToken, type TestPurchaseState } from './testReceipt';

export type MemoryEntitlements = ReturnType<typeof createMemoryEntitlements>;

/** The server's entitlement documents and receipts, and the stand-in store behind them. */
export function createMemoryEntitlements() {
  const documentsByUid = new Map<string, Entitlement>();
  const uidsByToken = new Map<string, string>();
  const statesByToken = new Map<string, TestPurchaseState>();
  const listeners = new Set<() => void>();

  function listTokens(uid: string): string[] {
    return [...uidsByToken.keys()].filter(token => uidsByToken.get(token) === uid);
  }

  function getExpiry(token: string): number {
    return getTestPurchaseExpiry(token, statesByToken.get(token)) ?? 0;
  }

  function writeDocument(uid: string, restoredAt = documentsByUid.get(uid)?.restoredAt ?? null): Entitlement {
    const expiresAt = Math.max(...listTokens(uid).map(getExpiry));
    const document: Entitlement =
      expiresAt > Date.now() ? { tier: 'pro', expiresAt, restoredAt } : { tier: 'free', expiresAt: null, restoredAt };
    documentsByUid.set(uid, document);
    listeners.forEach(listener => listener());
    return document;
  }

  /** Returns the service of one phone, which acts for the session of `auth` while its `network` is online. */
  function createService(auth: AuthService, network: MemoryNetwork): EntitlementService {
    let signedInUid: string | undefined;
    auth.watchAccount(account => (signedInUid = account?.uid));

    function canReachStore(tokens: readonly string[]): boolean {
      return network.isOnline() && tokens.every(token => statesByToken.get(token) !== 'outage');
    }

    return {
      watchEntitlement(uid, onEntitlement) {
        function sendDocument(): void {
          if (network.isOnline()) {
            onEntitlement(documentsByUid.get(uid) ?? null);
          }
        }
        listeners.add(sendDocument);
        sendDocument();
        return () => listeners.delete(sendDocument);
      },
      async fetchEntitlement(uid) {
        return network.isOnline() ? createSuccess(documentsByUid.get(uid) ?? null) : createFailure('unreachable');
      },
      async verifyReceipt({ token }, { isRestore }) {
        if (!signedInUid || !canReachStore([token])) {
          return createFailure('unreachable');
        }
        if (!isTestToken(token)) {
          return createFailure('invalidReceipt');
        }
        if (getExpiry(token) <= Date.now()) {
          return createFailure('subscriptionEnded');
        }
        if ((uidsByToken.get(token) ?? signedInUid) !== signedInUid) {
          return createFailure('otherAccount');
        }
        uidsByToken.set(token, signedInUid);
        writeDocument(signedInUid, isRestore ? Date.now() : undefined);
        return createSuccess(undefined);
      },
      async verifyEntitlement() {
        if (!signedInUid || !canReachStore(listTokens(signedInUid))) {
          return createFailure('unreachable');
        }
        const tier = documentsByUid.has(signedInUid) ? writeDocument(signedInUid).tier : 'free';
        return createSuccess({ tier, accountToken: signedInUid });
      },
    };
  }

  return {
    createService,
    /** Takes effect at the next verification. */
    setPurchaseState(token: string, state: TestPurchaseState): void {
      statesByToken.set(token, state);
    },
    /** Acts as a purchase on another phone. Returns its receipt. */
    grantPro(uid: string, expiresAt?: number) {
      const receipt = createTestReceipt(expiresAt);
      uidsByToken.set(receipt.token, uid);
      writeDocument(uid);
      return receipt;
    },
    /** Acts as a refund that another phone has verified. */
    revokePro(uid: string): void {
      listTokens(uid).forEach(token => statesByToken.set(token, 'refunded'));
      writeDocument(uid);
    },
    /** The check that the Firestore rules make. */
    isPro: (uid: string) => (documentsByUid.get(uid)?.expiresAt ?? 0) > Date.now(),
  };
}
