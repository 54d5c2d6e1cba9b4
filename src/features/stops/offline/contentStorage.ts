import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../api/queryClient';

// A version is a hash of its content, so an item is never overwritten.
const KEY_PREFIX = 'scheduleContent:';

export function writeContent(version: string, content: object): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + version, JSON.stringify(content));
}

export async function listContentVersions(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();

  return keys
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

export async function removeContentsExcept(
  keptVersions: (string | undefined)[],
): Promise<void> {
  for (const version of await listContentVersions()) {
    if (!keptVersions.includes(version)) {
      await AsyncStorage.removeItem(KEY_PREFIX + version);
    }
  }
}

/** Holds a parsed item in memory while a screen uses it. Idle without `version`. */
export function getContentQueryOptions<Content>(
  version: string | undefined,
): UseQueryOptions<Content> {
  return {
    queryKey: [KEY_PREFIX, version],
    queryFn: version ? () => readContent<Content>(version) : skipToken,
    staleTime: Infinity,
  };
}

/** Undefined until a query has loaded it. */
export function getLoadedContent<Content>(
  version: string,
): Content | undefined {
  return queryClient.getQueryData<Content>([KEY_PREFIX, version]);
}

async function readContent<Content>(version: string): Promise<Content> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + version);
  if (json === null) {
    throw new Error(`No schedule content is stored for version ${version}`);
  }
  return JSON.parse(json);
}
