import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  siblingUrl,
} from '@nightjar/dev/server/local-database';

/** An empty database of its own on the local PostgreSQL. */
export async function createDatabase() {
  const url = siblingUrl(getLocalDatabaseUrl(), `nightjar_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
