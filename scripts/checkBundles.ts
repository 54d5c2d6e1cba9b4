// Builds the release JavaScript as the native builds do, and checks its contents and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_OFFLINE_ENVIRONMENT } from './metro';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = '.output/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE =
  /^\/?dev\/|storybook|\.stories\.|react-native-web\/|maplibre/;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      `--entry-file=${path.resolve('index.js')}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      '--dev=false',
      '--minify=false',
    ],
    {
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        API_BASE_URL: 'https://api.example.org',
      },
      stdio: 'inherit',
    },
  );
}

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
  buildBundle(platform, bundlePath);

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
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkPlatform('ios');
  checkPlatform('android');
});
