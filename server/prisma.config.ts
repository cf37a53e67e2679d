import { defineConfig } from 'prisma/config';

// Migrations are SQL files run by node-pg-migrate. `prisma generate` never runs the schema engine,
// but downloads it unless this variable names an existing file.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= process.execPath;
process.env.CHECKPOINT_DISABLE ??= '1';

export default defineConfig({ schema: 'prisma/schema.prisma' });
