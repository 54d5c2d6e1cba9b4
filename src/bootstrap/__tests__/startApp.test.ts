import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeServices } from '../../../dev/fakes';
import { startApp } from '../startApp';

const SOURCE_DIRECTORY = join(__dirname, '../..');

function listPersistedStoreNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts') && !path.includes('__tests__'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .filter(source => source.includes('zustand/middleware'))
    .map(source => source.match(/name: '(\w+)',\s+storage:/)?.[1]);
}

it('restores every persisted store before the first screen or background task', async () => {
  const stopApp = await startApp(createFakeServices());
  stopApp();

  const readKeys = jest.mocked(AsyncStorage.getItem).mock.calls.flat();
  expect(listPersistedStoreNames()).toContain('recentPlaces');
  expect(readKeys).toEqual(expect.arrayContaining(listPersistedStoreNames()));
});
