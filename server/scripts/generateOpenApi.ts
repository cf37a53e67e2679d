import { writeFile } from 'node:fs/promises';
import { createOpenApiJson } from './openApiDocument.js';

await writeFile(new URL('../openapi.json', import.meta.url), createOpenApiJson());
