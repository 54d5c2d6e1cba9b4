// eslint-plugin-import's no-cycle ignores `import type`, which couples two files just as much.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import typescript from 'typescript';

const importsByPath = new Map();

function resolveImport(importerPath, specifier) {
  const path = resolve(dirname(importerPath), specifier.replace(/js$/, 'ts'));
  return specifier.startsWith('.') && existsSync(path) ? path : null;
}

function readImports(path, text = readFileSync(path, 'utf8')) {
  return typescript
    .preProcessFile(text)
    .importedFiles.flatMap(file => resolveImport(path, file.fileName) ?? []);
}

/** The files from `path` to `targetPath`, each of which imports the next; null without such a chain. */
function findImportChain(path, targetPath, visitedPaths) {
  if (path === targetPath) {
    return [path];
  }
  if (visitedPaths.has(path)) {
    return null;
  }

  visitedPaths.add(path);
  if (!importsByPath.has(path)) {
    importsByPath.set(path, readImports(path));
  }
  for (const importedPath of importsByPath.get(path)) {
    const chain = findImportChain(importedPath, targetPath, visitedPaths);
    if (chain) {
      return [path, ...chain];
    }
  }
  return null;
}

export const noImportCycle = {
  meta: { messages: { cycle: 'Import cycle: {{chain}}' } },

  create(context) {
    const { cwd, filename, sourceCode } = context;
    const visitedPaths = new Set();
    // Keeps the cache current in an editor, whose ESLint process outlives an edit.
    importsByPath.set(filename, readImports(filename, sourceCode.text));

    return {
      'Program > [source]'(node) {
        const path = resolveImport(filename, node.source.value);
        const paths = path && findImportChain(path, filename, visitedPaths);
        if (paths) {
          const chain = paths.map(item => relative(cwd, item)).join(' → ');
          context.report({ node, messageId: 'cycle', data: { chain } });
        }
      },
    };
  },
};
