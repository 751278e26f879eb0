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

/** Accepts only the production environment: sandbox purchases are free, and the library skips signatures in the others. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const { privateKey, keyId, issuerId, appAppleId, rootCertificates, enableOnlineChecks } = settings;
  const client = new AppStoreServerAPIClient(privateKey, keyId, issuerId, APP_ID, Environment.PRODUCTION);
  const signedData = new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    Environment.PRODUCTION,
    APP_ID,
    appAppleId,
  );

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
      if (item.status === Status.BILLING_GRACE_PERIOD && item.signedRenewalInfo) {
        const renewal = await signedData.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
        return { expiresAt: renewal.gracePeriodExpiresDate ?? null };
      }
      const isPaid = item.status === Status.ACTIVE && transaction.revocationDate === undefined;
      return { expiresAt: isPaid ? transaction.expiresDate ?? null : null };
    },
  };
}
