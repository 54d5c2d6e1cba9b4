import 'reflect-metadata';
import { X509Certificate, type webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export const CA_CONSTRAINT = new BasicConstraintsExtension(true);
export const INTERMEDIATE_MARKER = new Extension(
  '1.2.840.113635.100.6.2.1',
  false,
  DER_NULL,
);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, DER_NULL);

interface TestCertificate {
  subject: string;
  privateKey: webcrypto.CryptoKey;
  base64: string;
}

export interface TestCertificateChain {
  /** Leaf, intermediate and root, as in the x5c header. */
  certificates: string[];
  rootCertificate: X509Certificate;
  signTransaction(
    transaction: Record<string, unknown>,
    x5c?: string[],
  ): Promise<string>;
}

/** Valid during 2020 and 2021. Self-signed without `issuer`. */
async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: TestCertificate,
): Promise<TestCertificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01T00:00:00Z'),
    notAfter: new Date('2022-01-01T00:00:00Z'),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}

/** A chain with the shape of Apple's: root, intermediate and leaf. */
export async function createTestCertificateChain({
  intermediateExtensions = [CA_CONSTRAINT, INTERMEDIATE_MARKER],
  leafExtensions = [LEAF_MARKER],
} = {}): Promise<TestCertificateChain> {
  const root = await createCertificate('CN=Test Root', [CA_CONSTRAINT]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    intermediateExtensions,
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Leaf',
    leafExtensions,
    intermediate,
  );
  const certificates = [leaf.base64, intermediate.base64, root.base64];

  return {
    certificates,
    rootCertificate: new X509Certificate(Buffer.from(root.base64, 'base64')),
    signTransaction: (transaction, x5c = certificates) =>
      new SignJWT(transaction)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
