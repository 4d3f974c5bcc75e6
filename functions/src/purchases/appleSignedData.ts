/** Verifies the JWS format in which the App Store signs transactions and notifications. */
import {AsnConvert} from '@peculiar/asn1-schema';
import {Certificate} from '@peculiar/asn1-x509';
import {compactVerify, decodeProtectedHeader} from 'jose';
import {X509Certificate} from 'node:crypto';
import {z} from 'zod';

/** Extensions that Apple puts only on its receipt-signing certificate and that certificate's issuer. */
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});
const payloadSchema = z.looseObject({signedDate: z.number()});

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const {extensions} = AsnConvert.parse(
    certificate.raw,
    Certificate,
  ).tbsCertificate;
  return extensions?.some(({extnID}) => extnID === oid) ?? false;
}

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate) {
  return (
    issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey)
  );
}

function isValidAt({validFrom, validTo}: X509Certificate, instantMs: number) {
  return Date.parse(validFrom) <= instantMs && instantMs <= Date.parse(validTo);
}

/**
 * Returns the payload of `jws`. Rejects unless its chain ends in the root with
 * SHA-256 `rootFingerprint` and was valid at the payload's `signedDate`.
 */
export async function verifyAppleSignedData(
  jws: string,
  rootFingerprint: string,
): Promise<unknown> {
  const {x5c: chain} = headerSchema.parse(decodeProtectedHeader(jws));
  const [leaf, intermediate, root] = chain;
  const isTrusted =
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID) &&
    hasExtension(leaf, LEAF_EXTENSION_OID);
  if (!isTrusted) {
    throw new Error('x5c is not an App Store chain under the pinned root');
  }

  const verified = await compactVerify(jws, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const payload = payloadSchema.parse(
    JSON.parse(Buffer.from(verified.payload).toString()),
  );
  if (!chain.every(certificate => isValidAt(certificate, payload.signedDate))) {
    throw new Error(`x5c is not valid at signedDate ${payload.signedDate}`);
  }
  return payload;
}
