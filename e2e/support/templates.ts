import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, type TestDatabase } from './database';
import { findFreePort, startServerProcess } from './server-process';

const SECONDS_PER_DAY = 24 * 3600;

/** A test then runs in the middle of a calendar day, whenever it is started. */
const START_SECOND_OF_DAY = 9 * 3600;

export type Templates = Awaited<ReturnType<typeof createTemplates>>;

/** One worker's migrated databases, empty and seeded. Each is built when a test first needs it. */
export async function createTemplates() {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'dozen-e2e-'));
  const databases = new Map<boolean, TestDatabase>();

  async function prepareDatabase(database: TestDatabase, isSeeded: boolean) {
    const server = await startServerProcess({
      databaseUrl: database.url,
      workingDirectory,
      port: await findFreePort(),
      seedsDatabase: isSeeded,
    });
    try {
      // Advancing a seeded database would change the states that the seed arranged.
      if (isSeeded) return;
      const nowSeconds = Math.floor((await server.devApi.getNow()).getTime() / 1000);
      const seconds = SECONDS_PER_DAY - ((nowSeconds - START_SECOND_OF_DAY) % SECONDS_PER_DAY);
      await server.devApi.advanceClock({ seconds });
    } finally {
      await server.stop();
    }
  }

  return {
    workingDirectory,

    async getDatabase(isSeeded: boolean): Promise<TestDatabase> {
      const existingDatabase = databases.get(isSeeded);
      if (existingDatabase) return existingDatabase;
      const database = await createDatabase();
      databases.set(isSeeded, database);
      await prepareDatabase(database, isSeeded);
      return database;
    },

    async dispose(): Promise<void> {
      await Promise.all([...databases.values()].map((database) => database.drop()));
      await rm(workingDirectory, { recursive: true });
    },
  };
}
