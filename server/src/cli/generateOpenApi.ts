import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../openApiDocument.js';

const outputUrl = new URL('../../openapi.json', import.meta.url);

await writeFile(
  outputUrl,
  `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`,
);
