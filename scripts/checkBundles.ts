import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  console.log(`${bundlePath}: ${size} bytes, ${sources.length} sources`);
  assert(size < MAX_BUNDLE_BYTES, `bundle has ${size} bytes, expected under ${MAX_BUNDLE_BYTES}`);
  // Guards the pattern below against a change in how source maps spell project paths.
  assert(sources.includes('/App.tsx'), 'source map does not list /App.tsx');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

const exportDirectory = z.string().parse(process.argv[2]);
const { fileMetadata } = metadataSchema.parse(
  readJson(path.join(exportDirectory, 'metadata.json')),
);
for (const { bundle } of Object.values(fileMetadata)) {
  checkBundle(path.join(exportDirectory, bundle));
}
