import { createTestReceipt } from '../../../dev/standIns/testReceipt';
import { createAppleSigner, createKeyPair } from '../../../tests/support/stores/appleSigner';
import { getStoreVerifier } from './getStoreVerifier';

test('the App Store verifier is built from the environment, and refuses a receipt of the fake store', async () => {
  const rootCertificates = [createAppleSigner(), createAppleSigner()].map(signer => signer.rootCertificate);
  jest.replaceProperty(process, 'env', {
    APP_STORE_PRIVATE_KEY: createKeyPair().privateKey,
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_APPLE_ID: '1',
    APP_STORE_ROOT_CERTIFICATES: rootCertificates.map(certificate => certificate.toString('base64')).join(','),
  });

  expect(await getStoreVerifier('appStore').readSubscriptionId(createTestReceipt().token)).toBeNull();
});
