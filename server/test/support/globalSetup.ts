import type { TestProject } from 'vitest/node';
import { dropDatabase, getLocalDatabaseUrl, prepareDatabase } from '../../dev/localDatabase.js';

/** Gives the run a database of its own on the server of DATABASE_URL, and drops it afterwards. */
export default async function createTestDatabase(project: TestProject) {
  const databaseUrl = getLocalDatabaseUrl(`buildkeep_test_${process.pid}`);
  await dropDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
