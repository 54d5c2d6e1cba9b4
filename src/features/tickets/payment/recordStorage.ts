import AsyncStorage from '@react-native-async-storage/async-storage';

/** No method rejects, because a storage error must not interrupt a payment or the wallet's sync. */
interface RecordStorage<Value> {
  storeRecord(id: string, value: Value): Promise<void>;
  removeRecord(id: string): Promise<void>;
  listRecords(): Promise<Value[]>;
}

/** One AsyncStorage item for each record, so that concurrent writes lose none. */
export function createRecordStorage<Value>(
  keyPrefix: string,
): RecordStorage<Value> {
  async function readRecords(): Promise<Value[]> {
    const keys = await AsyncStorage.getAllKeys();
    const values = await Promise.all(
      keys
        .filter(key => key.startsWith(keyPrefix))
        .map(key => AsyncStorage.getItem(key)),
    );

    return values.flatMap(json => (json === null ? [] : JSON.parse(json)));
  }

  return {
    async storeRecord(id, value) {
      await Promise.allSettled([
        AsyncStorage.setItem(keyPrefix + id, JSON.stringify(value)),
      ]);
    },
    async removeRecord(id) {
      await Promise.allSettled([AsyncStorage.removeItem(keyPrefix + id)]);
    },
    listRecords: () => readRecords().catch(() => []),
  };
}
