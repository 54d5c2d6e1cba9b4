import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestCertificateChain } from './testCertificateChain.js';

const BUNDLE_ID = 'app.rivelac';
const STORE_ENVIRONMENT = 'Sandbox';

export interface SandboxStore {
  /** Makes the production server trust this store's root certificate. */
  environment: Record<string, string>;
  /** A receipt for one single ticket. */
  signReceipt(orderId: string): Promise<string>;
}

export async function createSandboxStore(
  outputDirectory: string,
): Promise<SandboxStore> {
  const chain = await createTestCertificateChain();
  const rootCertificatePath = join(outputDirectory, 'store-root.pem');
  await writeFile(rootCertificatePath, chain.rootCertificate.toString());

  return {
    environment: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_ENVIRONMENT: STORE_ENVIRONMENT,
      APP_STORE_ROOT_CERTIFICATE_FILE: rootCertificatePath,
    },
    signReceipt: orderId =>
      chain.signTransaction({
        transactionId: orderId,
        appAccountToken: orderId,
        bundleId: BUNDLE_ID,
        environment: STORE_ENVIRONMENT,
        productId: 'app.rivelac.single',
        quantity: 1,
        signedDate: Date.parse('2021-01-01'),
      }),
  };
}
