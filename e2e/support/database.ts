import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

const ADMIN_URL =
  process.env.TEST_DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/postgres?sslmode=disable';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

async function runStatement(statement: string): Promise<void> {
  await promisify(execFile)('psql', ['--no-psqlrc', '--command', statement, ADMIN_URL]);
}

/** Copying a migrated `template` is much faster than migrating again. */
export async function createDatabase(template?: TestDatabase): Promise<TestDatabase> {
  const name = `dozen_e2e_${randomBytes(6).toString('hex')}`;
  await runStatement(`CREATE DATABASE ${name} TEMPLATE ${template?.name ?? 'template1'}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`) };
}
