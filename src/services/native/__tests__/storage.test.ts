import { openDatabaseAsync } from 'expo-sqlite';
import { setGenericPassword } from 'react-native-keychain';
import { createDatabase } from '../database';
import { secureStorage } from '../secureStorage';

describe('secureStorage', () => {
  it('keeps each key separately', async () => {
    await secureStorage.setItem('session', 'token');
    await secureStorage.setItem('deviceKey', 'secret');

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('returns null for a removed key', async () => {
    await secureStorage.setItem('session', 'token');
    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('stores items on this device only, readable while it is locked', async () => {
    await secureStorage.setItem('session', 'token');

    expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
      service: 'session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('database', () => {
  it('runs statements with their parameters on wallet.db', async () => {
    const rows = await createDatabase().runTransaction(connection =>
      connection.execute('SELECT ? AS name', ['Thermes']),
    );

    expect(openDatabaseAsync).toHaveBeenCalledWith('wallet.db');
    expect(rows).toEqual([{ name: 'Thermes' }]);
  });
});
