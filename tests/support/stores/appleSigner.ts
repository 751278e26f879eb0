import { generateKeyPairSync, sign } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** The extensions by which Apple's library recognizes its intermediate and signing certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const SIGNING_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createMarkerExtension(oid) {
  return { extname: oid, extn: { null: '' } };
}

function issueCertificate(subject, issuer, extensions) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

export function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads as the App Store does, under a new root certificate. */
export function createAppleSigner() {
  const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map(name => ({ name, ...createKeyPair() }));
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const chain = [
    issueCertificate(leaf, intermediate, [createMarkerExtension(SIGNING_OID)]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)]),
    rootCertificate,
  ];
  const header = encodeSegment({ alg: 'ES256', x5c: chain.map(certificate => certificate.toString('base64')) });
  return {
    rootCertificate,
    signPayload(payload) {
      const content = `${header}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
