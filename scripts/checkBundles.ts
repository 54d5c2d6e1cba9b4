// Checks the contents and the size of the release JavaScript.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { buildBundle } from './releaseBundle';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = '.output/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_MODULE =
  /^\/?dev\/|storybook|\.stories\.|react-native-web\/|maplibre/;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function listModules(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );

  return sourceMap.sources.map(source => source.replace(process.cwd(), ''));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function checkPlatform(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath, { hasSourceMap: true });

  const modules = listModules(bundlePath);
  const developmentModules = modules.filter(modulePath =>
    DEVELOPMENT_MODULE.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules:\n${developmentModules.join('\n')}`,
    );
  }

  const byteCount = compileBytecode(bundlePath);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
    );
  }

  console.log(
    `${platform}: ${modules.length} modules, ${byteCount} bytes of bytecode`,
  );
}

runScript(async () => {
  checkPlatform('ios');
  checkPlatform('android');
});
