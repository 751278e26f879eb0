import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APP_ID, PRO_PRODUCT_ID, type StoreVerifier } from './StoreVerifier';

export interface AppStoreSettings {
  /** An In-App Purchase key from App Store Connect, as PEM. */
  readonly privateKey: string;
  readonly keyId: string;
  readonly issuerId: string;
  readonly appAppleId: number;
  readonly rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder whether a signing certificate is revoked. */
  readonly enableOnlineChecks: boolean;
}

const UNKNOWN_TRANSACTION_ERRORS = [APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND];
/** Each environment has its own server, which knows only its own transaction ids. */
const SANDBOX_ID_PREFIX = 'sandbox:';

/** Accepts production, and the sandbox that App Review uses. The library skips signatures in the other environments. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const production = createEnvironmentVerifier(settings, Environment.PRODUCTION);
  const sandbox = createEnvironmentVerifier(settings, Environment.SANDBOX);
  return {
    async readSubscriptionId(signedTransaction) {
      const productionId = await production.readSubscriptionId(signedTransaction);
      if (productionId !== null) {
        return productionId;
      }
      const sandboxId = await sandbox.readSubscriptionId(signedTransaction);
      return sandboxId === null ? null : SANDBOX_ID_PREFIX + sandboxId;
    },

    fetchSubscription(id) {
      return id.startsWith(SANDBOX_ID_PREFIX)
        ? sandbox.fetchSubscription(id.slice(SANDBOX_ID_PREFIX.length))
        : production.fetchSubscription(id);
    },
  };
}

function createEnvironmentVerifier(settings: AppStoreSettings, environment: Environment): StoreVerifier {
  const { privateKey, keyId, issuerId, appAppleId, rootCertificates, enableOnlineChecks } = settings;
  const client = new AppStoreServerAPIClient(privateKey, keyId, issuerId, APP_ID, environment);
  const signedData = new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, APP_ID, appAppleId);

  async function fetchLastTransaction(originalTransactionId: string): Promise<LastTransactionsItem | undefined> {
    try {
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
      return groups
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.some(code => code === error.apiError)) {
        return undefined;
      }
      throw error;
    }
  }

  return {
    async readSubscriptionId(signedTransaction) {
      try {
        const { productId, originalTransactionId } = await signedData.verifyAndDecodeTransaction(signedTransaction);
        return productId === PRO_PRODUCT_ID ? originalTransactionId ?? null : null;
      } catch (error) {
        if (
          error instanceof VerificationException &&
          error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          return null;
        }
        throw error;
      }
    },

    async fetchSubscription(originalTransactionId) {
      const item = await fetchLastTransaction(originalTransactionId);
      if (!item?.signedTransactionInfo) {
        return null;
      }
      const transaction = await signedData.verifyAndDecodeTransaction(item.signedTransactionInfo);
      if (transaction.productId !== PRO_PRODUCT_ID) {
        return null;
      }
      const purchase = {
        accountToken: transaction.appAccountToken?.toLowerCase(),
        isTest: environment === Environment.SANDBOX,
      };
      if (item.status === Status.BILLING_GRACE_PERIOD && item.signedRenewalInfo) {
        const renewal = await signedData.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
        return { ...purchase, expiresAt: renewal.gracePeriodExpiresDate ?? null };
      }
      const isPaid = item.status === Status.ACTIVE && transaction.revocationDate === undefined;
      return { ...purchase, expiresAt: isPaid ? transaction.expiresDate ?? null : null };
    },
  };
}
