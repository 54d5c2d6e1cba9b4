// Writes the sample region's base map to a file, for stories, which run without a server.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { runCommand } from '../src/cli/runCommand.js';
import { resolveUserPath } from '../src/cli/userPath.js';
import { InputError } from '../src/InputError.js';
import { readRegionFile } from '../src/region/readRegionFile.js';
import { buildMap } from './map/buildMap.js';
import { OUTPUT_DIRECTORY } from './outputDirectory.js';
import { generateSampleRegion } from './sample-region/generateSampleRegion.js';

await runCommand(async () => {
  const outputArgument = process.argv.at(2);
  if (!outputArgument) {
    throw new InputError('Usage: tsx dev/writeSampleMap.ts <output.geojson>');
  }

  const regionFilePath = await generateSampleRegion({
    outputDirectory: join(OUTPUT_DIRECTORY, 'sample-map-sources'),
    today: new Date(),
    feedBaseUrl: 'https://feeds.example.org',
  });
  const { osmSource } = await readRegionFile(regionFilePath);

  const outputPath = resolveUserPath(outputArgument);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, JSON.stringify(await buildMap(osmSource)));
});
