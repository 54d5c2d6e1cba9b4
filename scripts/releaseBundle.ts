import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_OFFLINE_ENVIRONMENT } from './metro';

/** Builds the release JavaScript as the native builds do, with a source map beside it. */
export function buildBundle(platform: string, bundlePath: string): void {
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
