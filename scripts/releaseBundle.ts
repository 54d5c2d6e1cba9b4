import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { EXPO_OFFLINE_ENVIRONMENT } from './metro';

/** Builds production JavaScript as the native release builds do. */
export function buildBundle(
  platform: string,
  bundlePath: string,
  { entryPath = 'index.js', hasSourceMap = false } = {},
): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      `--entry-file=${path.resolve(entryPath)}`,
      `--bundle-output=${bundlePath}`,
      ...(hasSourceMap ? [`--sourcemap-output=${bundlePath}.map`] : []),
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
