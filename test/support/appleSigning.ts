/** Signs App Store data with generated certificate chains. */
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {CompactSign} from 'jose';
import {webcrypto, X509Certificate} from 'node:crypto';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '../../functions/src/purchases/appleSignedData';
import {DAY_MS} from '../../lib/Domain/durations';
import {createUuid} from '../../lib/Domain/random';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const DER_NULL = new Uint8Array([5, 0]);
const crypto = webcrypto as Crypto;

export interface Signer {
  subject: string;
  privateKey: CryptoKey;
  /** Base64 DER, from this certificate up to the root. */
  chain: string[];
}

interface CertificateOptions {
  isCa?: boolean;
  extensionOid?: string;
  notAfterMs?: number;
}

async function issueCertificate(
  subject: string,
  issuer: Signer | null,
  {isCa = false, extensionOid, notAfterMs}: CertificateOptions,
): Promise<Signer> {
  const {publicKey, privateKey} = await crypto.subtle.generateKey(
    ALGORITHM,
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date(Date.now() - 365 * DAY_MS),
      notAfter: new Date(notAfterMs ?? Date.now() + 365 * DAY_MS),
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isCa, undefined, true),
        ...(extensionOid ? [new Extension(extensionOid, false, DER_NULL)] : []),
      ],
    },
    crypto,
  );
  const chain = [certificate.toString('base64'), ...(issuer?.chain ?? [])];
  return {subject, privateKey, chain};
}

export function createRoot(): Promise<Signer> {
  return issueCertificate('CN=Test Root', null, {isCa: true});
}

export function getFingerprint({chain: [certificate = '']}: Signer): string {
  return new X509Certificate(Buffer.from(certificate, 'base64')).fingerprint256;
}

export interface ChainOverrides {
  intermediate?: CertificateOptions;
  leaf?: CertificateOptions;
}

/** Returns a leaf two levels under `root`; without overrides, a valid App Store signer. */
export async function createSigner(
  root: Signer,
  overrides: ChainOverrides = {},
): Promise<Signer> {
  const intermediate = await issueCertificate('CN=Test Intermediate', root, {
    isCa: true,
    extensionOid: INTERMEDIATE_EXTENSION_OID,
    ...overrides.intermediate,
  });
  return issueCertificate('CN=Test Leaf', intermediate, {
    extensionOid: LEAF_EXTENSION_OID,
    ...overrides.leaf,
  });
}

function signPayload(signer: Signer, payload: object): Promise<string> {
  const json = JSON.stringify({signedDate: Date.now(), ...payload});
  return new CompactSign(new TextEncoder().encode(json))
    .setProtectedHeader({alg: 'ES256', x5c: signer.chain})
    .sign(signer.privateKey);
}

export function signTransaction(signer: Signer, overrides: object = {}) {
  return signPayload(signer, {
    bundleId: 'com.countalong.app',
    productId: 'com.countalong.app.pro',
    environment: 'Production',
    originalTransactionId: createUuid(),
    ...overrides,
  });
}

export function signNotification(
  signer: Signer,
  notificationType: string,
  signedTransactionInfo?: string,
  signedDate = Date.now(),
) {
  return signPayload(signer, {
    notificationType,
    signedDate,
    data: {bundleId: 'com.countalong.app', signedTransactionInfo},
  });
}
