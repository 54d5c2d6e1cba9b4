// Bundles each entry with its libraries, because Node loads one file much faster than a thousand.
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/runtime/plannerWorker.ts',
    'src/cli/activateDataset.ts',
    'src/cli/endAlert.ts',
    'src/cli/exportSales.ts',
    'src/cli/findUser.ts',
    'src/cli/grantTicket.ts',
    'src/cli/import.ts',
    'src/cli/listAlerts.ts',
    'src/cli/migrate.ts',
    'src/cli/publishAlert.ts',
    'src/cli/refundOrder.ts',
    'src/cli/resetTransferLimit.ts',
    'src/cli/revokeSessions.ts',
    'src/cli/verifyTicket.ts',
    'src/cli/withdrawKey.ts',
  ],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // V8 keeps a bundle's text in memory. Names stay, so that stack traces remain readable.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  // Piscina starts its threads from a file of its own package.
  external: ['piscina'],
  // The bundled CommonJS libraries call require for Node's built-in modules.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});
