import { base64urlnopad } from '@scure/base';
import type { SecureStorage, Services, SqlConnection } from '../../../services';
import { getPublicKey } from './signing';
import type { DeviceKey } from './types';
import { runWalletTransaction } from './walletSchema';

const SECRET_KEY_BYTE_COUNT = 32;

type KeyServices = Pick<
  Services,
  'database' | 'secureStorage' | 'getRandomBytes'
>;

/** Each user has their own key, so that one user's transfer does not revoke another's tickets. */
function getStorageKey(userId: string): string {
  return `deviceKey.${userId}`;
}

/**
 * The iOS keychain outlives a reinstall and the database does not. A key counts only
 * together with its database, which records the trips that it has used.
 */
async function findDeviceKey(
  connection: SqlConnection,
  secureStorage: SecureStorage,
  userId: string,
): Promise<DeviceKey | null> {
  const storedJson = await secureStorage.getItem(getStorageKey(userId));
  if (storedJson === null) {
    return null;
  }

  const deviceKey: DeviceKey = JSON.parse(storedJson);
  const wallets = await connection.execute(
    'SELECT 1 FROM wallets WHERE userId = ? AND devicePublicKey = ?',
    [userId, deviceKey.publicKey],
  );
  return wallets.length > 0 ? deviceKey : null;
}

async function createDeviceKey(
  connection: SqlConnection,
  services: KeyServices,
  userId: string,
): Promise<DeviceKey> {
  const secretKey = services.getRandomBytes(SECRET_KEY_BYTE_COUNT);
  const deviceKey = {
    secretKey: base64urlnopad.encode(secretKey),
    publicKey: base64urlnopad.encode(getPublicKey(secretKey)),
  };

  await services.secureStorage.setItem(
    getStorageKey(userId),
    JSON.stringify(deviceKey),
  );
  await connection.execute(
    `INSERT INTO wallets (userId, devicePublicKey) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET devicePublicKey = excluded.devicePublicKey`,
    [userId, deviceKey.publicKey],
  );
  return deviceKey;
}

export function getOrCreateDeviceKey(
  services: KeyServices,
  userId: string,
): Promise<DeviceKey> {
  return runWalletTransaction(services.database, async connection => {
    const storedKey = await findDeviceKey(
      connection,
      services.secureStorage,
      userId,
    );
    return storedKey ?? createDeviceKey(connection, services, userId);
  });
}

export function replaceDeviceKey(
  services: KeyServices,
  userId: string,
): Promise<DeviceKey> {
  return runWalletTransaction(services.database, connection =>
    createDeviceKey(connection, services, userId),
  );
}

export function deleteDeviceKey(
  secureStorage: SecureStorage,
  userId: string,
): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}
