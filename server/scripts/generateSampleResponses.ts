import { writeFile } from 'node:fs/promises';
import { recordSampleResponses, SAMPLE_RESPONSES_URL } from './sampleResponses.js';

await writeFile(SAMPLE_RESPONSES_URL, JSON.stringify(await recordSampleResponses()));
