import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { transformSync } from '@swc/core';
import { build, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = '.output/hermes';
const HERMES_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-engine-cli/${HERMES_DIRECTORY}/hermes`;

/** The syntax that this VM, which is older than the app's, lacks. */
const SYNTAX_TRANSFORMS = [
  'transform-async-to-generator',
  'transform-block-scoping',
  'transform-classes',
];

const USER_INTERFACE_IMPORT =
  /^(lucide-)?react-native($|[-/])|\/(components|screens)($|\/)/;

/** The VM has no user interface, so whatever a program imports from one is undefined. */
const omitUserInterface: Plugin = {
  name: 'omitUserInterface',
  setup({ onResolve, onLoad }) {
    const namespace = 'omitted';

    onResolve({ filter: USER_INTERFACE_IMPORT }, ({ path }) => ({
      path,
      namespace,
    }));
    onLoad({ filter: /./, namespace }, () => ({
      contents: 'module.exports = {};',
    }));
  },
};

async function bundleProgram(programPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import './scripts/hermes/globals';
        import { runProgram } from ${JSON.stringify(resolve(programPath))};

        Promise.resolve(JSON.parse(inputJson)).then(runProgram).then(
          output => print(JSON.stringify({ output })),
          error => print(JSON.stringify({ errorStack: error.stack })),
        );`,
      resolveDir: process.cwd(),
    },
    bundle: true,
    target: 'es2020',
    plugins: [omitUserInterface],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    write: false,
  });

  return transformSync(outputFiles[0].text, {
    isModule: false,
    env: { targets: { chrome: '100' }, include: SYNTAX_TRANSFORMS },
  }).code;
}

/**
 * Compiles the module at `programPath`, which exports `runProgram(input)`, to bytecode. The returned
 * function runs it in a new process of the Hermes VM. Input and output travel as JSON.
 */
export async function compileForHermes<Output>(
  programPath: string,
  input: unknown,
): Promise<() => Output> {
  const scriptPath = join(OUTPUT_DIRECTORY, `${basename(programPath)}.js`);
  const bytecodePath = `${scriptPath}.hbc`;
  const inputLiteral = JSON.stringify(JSON.stringify(input));

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    scriptPath,
    `var inputJson = ${inputLiteral};\n${await bundleProgram(programPath)}`,
  );
  execFileSync(HERMES_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  return () => {
    const { output, errorStack } = JSON.parse(
      execFileSync(HERMES_PATH, [bytecodePath], { encoding: 'utf8' }),
    );
    if (errorStack) {
      throw new Error(`${programPath} failed on Hermes: ${errorStack}`);
    }
    return output;
  };
}
