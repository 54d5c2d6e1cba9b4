import { en } from '../locales/en';
import { fr } from '../locales/fr';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

/** Maps each key path to its placeholder names. The plural forms of a key count as one key. */
function collectPlaceholders(
  node: object | string,
  keyPath = '',
  placeholdersByKey: Record<string, Set<string>> = {},
) {
  if (typeof node === 'string') {
    const key = keyPath.replace(PLURAL_SUFFIX, '_plural');
    const names = [...node.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
    placeholdersByKey[key] = new Set([
      ...(placeholdersByKey[key] ?? []),
      ...names,
    ]);
  } else {
    for (const [name, child] of Object.entries(node)) {
      collectPlaceholders(child, `${keyPath}/${name}`, placeholdersByKey);
    }
  }
  return placeholdersByKey;
}

it('has the same keys in English and French', () => {
  const englishKeys = Object.keys(collectPlaceholders(en)).sort();
  const frenchKeys = Object.keys(collectPlaceholders(fr)).sort();

  expect(frenchKeys).toEqual(englishKeys);
});

it('has the same placeholders in English and French', () => {
  expect(collectPlaceholders(fr)).toEqual(collectPlaceholders(en));
});
