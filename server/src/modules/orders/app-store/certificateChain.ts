// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import type { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';

// Apple's root also certifies developers' keys. Only App Store signing certificates have these extensions.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return (
    new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
  );
}

function isValidAt(certificate: X509Certificate, time: Date): boolean {
  return (
    new Date(certificate.validFrom) <= time &&
    time <= new Date(certificate.validTo)
  );
}

/** Throws unless `leaf` was an App Store signing certificate under `root` at `signedAt`. */
export function assertAppStoreChain(
  { leaf, intermediate, root }: CertificateChain,
  signedAt: Date,
): void {
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to the configured root certificate');
  }
  if (
    !hasExtension(intermediate, INTERMEDIATE_MARKER_OID) ||
    !hasExtension(leaf, LEAF_MARKER_OID)
  ) {
    throw new Error('x5c lacks an App Store marker extension');
  }
  if (
    ![leaf, intermediate, root].every(certificate =>
      isValidAt(certificate, signedAt),
    )
  ) {
    throw new Error('x5c has a certificate that is not valid at signedDate');
  }
}
