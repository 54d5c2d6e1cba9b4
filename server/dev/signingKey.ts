import { generateKeyPairSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns the development ticket signing key as PEM. It is generated once, so tickets outlive a restart. */
export async function loadSigningKey(outputDirectory: string): Promise<string> {
  const keyPath = join(outputDirectory, 'ticket-signing-key.pem');

  if (!existsSync(keyPath)) {
    const { privateKey } = generateKeyPairSync('ed25519');
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(
      keyPath,
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
      { mode: 0o600 },
    );
  }

  return readFile(keyPath, 'utf8');
}
